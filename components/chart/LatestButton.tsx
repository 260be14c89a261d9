import { memo, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Easing, useAnimatedReaction, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { CircleButton } from "@/components/ui/CircleButton";
import { CHART_HEIGHT, type ChartLayout } from "@/core/chart/chartLayout";
import { isFollowingLatest } from "@/core/chart/viewport";
import type { ChartModel } from "./useChartModel";

const SCROLL_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };

interface LatestButtonProps {
  model: ChartModel;
  layout: ChartLayout;
}

/** Appears while the newest candle is scrolled out of view. */
export const LatestButton = memo(function LatestButton({
  model,
  layout,
}: LatestButtonProps): ReactElement | null {
  const { viewport, scrollOffset } = model;
  const [isVisible, setIsVisible] = useState(false);
  useAnimatedReaction(
    () => !isFollowingLatest(viewport.get().scrollOffset),
    (isScrolled, wasScrolled) => {
      if (isScrolled !== wasScrolled) scheduleOnRN(setIsVisible, isScrolled);
    },
  );
  if (!isVisible) return null;
  const position = { right: layout.axisWidth + 2, bottom: CHART_HEIGHT - layout.plotHeight };
  return (
    <View style={[styles.button, position]}>
      <CircleButton
        size={32}
        tone="primary"
        icon="chevron-double-right"
        label="Show latest candle"
        onPress={() => scrollOffset.set(withTiming(0, SCROLL_TIMING))}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  button: { position: "absolute" },
});
