import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from "react-native-gesture-handler";
import { cancelAnimation, useSharedValue, withDecay } from "react-native-reanimated";
import { clampValue, getMaxScrollOffset, panViewport, zoomViewport } from "@/core/chart/viewport";
import { type ChartModel, getViewport, setViewport } from "./useChartModel";

const LONG_PRESS_MS = 220;
/** A drag belongs to the chart or to the page, whichever direction exceeds this distance first. */
const DRAG_THRESHOLD = 8;
/** With the screen margin, this leaves the left edge to the system's back swipe. */
const BACK_SWIPE_SLOP = { left: -12 };

interface ChartGesturesProps {
  model: ChartModel;
  plotWidth: number;
}

/** Covers the chart and turns touches into changes of `model`, on the UI thread. */
export const ChartGestures = memo(function ChartGestures({
  model,
  plotWidth,
}: ChartGesturesProps): ReactElement {
  const { scrollOffset, candleCount, crosshairX } = model;
  /** Null unless two fingers are pinching. */
  const focalX = useSharedValue<number | null>(null);

  const pan = usePanGesture({
    maxPointers: 1,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    hitSlop: BACK_SWIPE_SLOP,
    onBegin: () => {
      cancelAnimation(scrollOffset);
      crosshairX.set(null);
    },
    onUpdate: ({ changeX }) => {
      if (focalX.get() !== null) return;
      setViewport(model, panViewport(getViewport(model), changeX / plotWidth, candleCount.get()));
    },
    onDeactivate: ({ velocityX, canceled }) => {
      if (canceled || focalX.get() !== null) return;
      const { visibleCount } = getViewport(model);
      const velocity = (velocityX / plotWidth) * visibleCount;
      const maxScrollOffset = getMaxScrollOffset(visibleCount, candleCount.get());
      if (maxScrollOffset === 0) return;
      scrollOffset.set(withDecay({ velocity, clamp: [0, maxScrollOffset] }));
    },
  });

  const crosshair = usePanGesture({
    maxPointers: 1,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: ({ x }) => crosshairX.set(x),
    onUpdate: ({ x }) => crosshairX.set(x),
    onDeactivate: () => crosshairX.set(null),
  });

  const pinch = usePinchGesture({
    onActivate: (event) => focalX.set(event.focalX),
    onUpdate: (event) => {
      // When one finger lifts, the focal point jumps to the other.
      if (event.numberOfPointers < 2) return;
      const movedRatio = (event.focalX - (focalX.get() ?? event.focalX)) / plotWidth;
      const moved = panViewport(getViewport(model), movedRatio, candleCount.get());
      const focalRatio = clampValue(event.focalX / plotWidth, 0, 1);
      const zoom = { scale: event.scaleChange, focalRatio };
      setViewport(model, zoomViewport(moved, zoom, candleCount.get()));
      focalX.set(event.focalX);
    },
    onFinalize: () => focalX.set(null),
  });

  const gesture = useSimultaneousGestures(pinch, useCompetingGestures(crosshair, pan));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});
