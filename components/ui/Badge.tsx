import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getToneColors, type Tone } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";
import { AppText } from "./AppText";

interface BadgeProps {
  label: string;
  tone?: Tone;
}

export function Badge({ label, tone = "muted" }: BadgeProps): ReactElement {
  const { backgroundColor } = getToneColors(useAppTheme(), tone);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="caption" weight="semibold" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: 6, paddingVertical: 1.5 },
});
