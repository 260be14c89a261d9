import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { Banner } from "@/components/ui/Banner";
import { SCREEN_MARGIN, TAB_BAR_HEIGHT } from "@/constants/layout";
import { useRuntime } from "@/hooks/useRuntime";

/** Stays above every screen until the failed write succeeds. */
export function WriteErrorBanner(): ReactElement | null {
  const { persistence } = useRuntime();
  const insets = useSafeAreaInsets();
  const hasWriteError = useStore(persistence.status, (status) => status.hasWriteError);
  if (!hasWriteError) return null;
  return (
    <View role="alert" style={[styles.container, { bottom: insets.bottom + TAB_BAR_HEIGHT + 8 }]}>
      <Banner
        tone="loss"
        icon="content-save-alert-outline"
        text="Your latest changes aren't saved. Free up some storage."
        detail="Try again"
        onPress={persistence.flushWrites}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
