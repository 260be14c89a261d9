import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { CARD_RADIUS } from "@/constants/layout";
import { useAppTheme } from "@/hooks/useAppTheme";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const { colors } = useAppTheme();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderCurve: "continuous", padding: 16, overflow: "hidden" },
});
