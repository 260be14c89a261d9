import { BlurView } from "expo-blur";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppTheme } from "@/hooks/useAppTheme";

export function TabBarBackground(): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <BlurView tint={dark ? "dark" : "light"} intensity={80} style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.tabBar }]} />
    </BlurView>
  );
}
