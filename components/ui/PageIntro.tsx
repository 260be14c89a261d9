import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface PageIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function PageIntro({ icon, title, message }: PageIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <IconTile name={icon} size={60} />
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="muted" isCentered style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: "center", paddingHorizontal: 16, paddingVertical: 10, gap: 4 },
  title: { marginTop: 10 },
  message: { maxWidth: 320, fontSize: 15, lineHeight: 21 },
});
