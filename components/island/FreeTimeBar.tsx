import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FREE_SECONDS_PER_DAY } from "@/core/island/registration";
import { useAppTheme } from "@/hooks/useAppTheme";

const LOW_SECONDS = 30;

interface FreeTimeBarProps {
  secondsLeft: number;
}

/** Hidden from VoiceOver, which reads the same time from the text above it. */
export function FreeTimeBar({ secondsLeft }: FreeTimeBarProps): ReactElement {
  const { colors } = useAppTheme();
  const width = `${(secondsLeft / FREE_SECONDS_PER_DAY) * 100}%` as const;
  const backgroundColor = secondsLeft <= LOW_SECONDS ? colors.warning : colors.primary;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.bar, { width, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: 2 },
});
