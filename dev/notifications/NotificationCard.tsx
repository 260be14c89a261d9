import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { formatClockTime } from "@/core/format/formatTime";
import { MINUTE_MS } from "@/core/time/clock";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import type { DeliveredNotification } from "@/dev/fakes/createFakePushService";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useNowMs } from "@/hooks/useNowMs";

const APP_ICON = require("@/assets/images/ios-light.png");

interface NotificationCardProps extends DevEnvironmentProps {
  notification: DeliveredNotification;
}

export function NotificationCard({
  environment,
  notification,
}: NotificationCardProps): ReactElement {
  const { push, device } = environment.services;
  const { title, body, deliveredAt, interruptionLevel } = notification;
  const backgroundColor = useAppTheme().dark ? "#2B2F38" : "#FAFAFC";
  const isRecent = useNowMs(MINUTE_MS) - deliveredAt < MINUTE_MS;
  return (
    <Touchable
      testID="notification"
      onPress={() => push.tapNotification(notification)}
      style={[styles.card, { backgroundColor }]}
    >
      <Image source={APP_ICON} style={styles.icon} />
      <View style={styles.texts}>
        {interruptionLevel === "time-sensitive" && (
          <AppText variant="caption" weight="semibold" tone="muted">
            TIME SENSITIVE
          </AppText>
        )}
        <AppText weight="semibold" numberOfLines={1} style={[styles.text, styles.title]}>
          {title}
        </AppText>
        <AppText numberOfLines={3} style={styles.text}>
          {body}
        </AppText>
      </View>
      <AppText variant="secondary" tone="muted" style={styles.time}>
        {isRecent ? "now" : formatClockTime(deliveredAt, device.getTzOffsetMin(deliveredAt))}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    padding: 14,
    borderRadius: 24,
    boxShadow: "0 8px 28px #00000033",
  },
  icon: { width: 38, height: 38, borderRadius: 9 },
  texts: { flex: 1 },
  text: { fontSize: 14.5, lineHeight: 19 },
  title: { marginRight: 40 },
  time: { position: "absolute", top: 12, right: 16 },
});
