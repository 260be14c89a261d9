import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { getToneColors, type Tone } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface BannerProps {
  icon: IconName;
  text: string;
  /** Shown at the end. With `onPress`, it names the action. */
  detail?: string;
  tone?: Tone;
  onPress?: () => void;
}

export function Banner({
  icon,
  text,
  detail,
  tone = "warning",
  onPress,
}: BannerProps): ReactElement {
  const { backgroundColor } = getToneColors(useAppTheme(), tone);
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={18} tone={tone} />
      <View style={[styles.texts, !isLargeText && styles.row]}>
        <AppText variant="label" weight="medium" tone={tone} style={!isLargeText && styles.text}>
          {text}
        </AppText>
        {detail && (
          <AppText variant="label" tone={tone} style={!isLargeText && styles.detail}>
            {detail}
          </AppText>
        )}
      </View>
      {onPress && <Icon name="chevron-right" size={18} tone={tone} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: 14,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  texts: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  text: { flex: 1 },
  detail: { maxWidth: "55%", textAlign: "right" },
});
