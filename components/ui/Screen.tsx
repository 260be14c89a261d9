import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN, SECTION_GAP } from "@/constants/layout";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useBottomInset } from "@/hooks/useBottomInset";

/** The background of a route, below the status bar. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {children}
    </View>
  );
}

/** Scrolling content within the screen margins, clear of the tab bar and the keyboard. */
export function ScreenContent({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: SECTION_GAP },
});
