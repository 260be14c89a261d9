import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/constants/tones";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconTile } from "./IconTile";

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  iconTone?: Tone;
  illustration?: ReactNode;
}

/** Fills its parent for an empty or failed state. Its children are the next steps. */
export function EmptyState({
  title,
  message,
  icon,
  iconTone,
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {icon ? <IconTile name={icon} size={72} tone={iconTone} /> : illustration}
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText tone="muted" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: 24,
    paddingBottom: 56,
    gap: 8,
  },
  illustration: { marginBottom: 14 },
  message: { maxWidth: 300, fontSize: 15 },
  actions: { marginTop: 12, minWidth: 200, maxWidth: "100%", gap: 8 },
});
