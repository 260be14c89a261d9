import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, type ViewProps } from "react-native";
import { CARD_RADIUS } from "@/constants/layout";
import { useAppTheme } from "@/hooks/useAppTheme";

/** A card in the theme's gradient. Text on it takes `colors.onGradient`. */
export function GradientCard({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <LinearGradient
      {...viewProps}
      colors={useAppTheme().gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, padding: 18, overflow: "hidden" },
});
