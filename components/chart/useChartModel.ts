import { useEffect, useMemo, useState } from "react";
import {
  type DerivedValue,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { buildChartCandles, type ChartCandle, type GetTzOffsetMin } from "@/core/chart/chartCandle";
import { fitPriceRange, type PriceRange } from "@/core/chart/priceScale";
import {
  clampViewport,
  getBufferCount,
  isFollowingLatest,
  type Viewport,
} from "@/core/chart/viewport";
import type { Candle } from "@/core/prices/candle";

const RESCALE_TIMING = { duration: 160, easing: Easing.out(Easing.quad) };

/** The chart's state on the UI thread. The object keeps its identity, so its users can be memoized. */
export interface ChartModel {
  /** The newest candles, newest first. Older ones are added as the viewport approaches them. */
  candles: DerivedValue<ChartCandle[]>;
  /** The length of the whole series. */
  candleCount: SharedValue<number>;
  /** The requested viewport. Its fields are separate so that each can be animated. */
  scrollOffset: SharedValue<number>;
  visibleCount: SharedValue<number>;
  /** The requested viewport, limited to the series. */
  viewport: DerivedValue<Viewport>;
  priceRange: SharedValue<PriceRange>;
  /** Null while the crosshair is hidden. */
  crosshairX: SharedValue<number | null>;
}

interface ChartModelInputs {
  completedCandles: Candle[];
  lastCandle: Candle;
  initialVisibleCount: number;
  fractionDigits: number;
  getTzOffsetMin: GetTzOffsetMin;
}

export function useChartModel(inputs: ChartModelInputs): ChartModel {
  const { completedCandles, lastCandle, fractionDigits, getTzOffsetMin } = inputs;
  const initialViewport = { scrollOffset: 0, visibleCount: inputs.initialVisibleCount };
  const [bufferCount, setBufferCount] = useState(getBufferCount(initialViewport));
  const totalCount = completedCandles.length + 1;

  // A price copies only the head to the UI thread.
  const head = useMemo(
    () => buildChartCandles([...completedCandles.slice(-1), lastCandle], 1, getTzOffsetMin),
    [completedCandles, lastCandle, getTzOffsetMin],
  );
  const tail = useMemo(
    () => buildChartCandles(completedCandles, bufferCount, getTzOffsetMin),
    [completedCandles, bufferCount, getTzOffsetMin],
  );
  const sharedHead = useSharedValue(head);
  const sharedTail = useSharedValue(tail);
  const candleCount = useSharedValue(totalCount);
  const scrollOffset = useSharedValue(initialViewport.scrollOffset);
  const visibleCount = useSharedValue(initialViewport.visibleCount);
  const crosshairX = useSharedValue<number | null>(null);
  const priceRange = useSharedValue<PriceRange>(
    () => fitPriceRange([...head, ...tail], initialViewport, fractionDigits) ?? lastCandle,
  );

  // Both updates are scheduled in one batch, so no frame shows a new tail with the old head.
  useEffect(() => {
    scheduleOnUI(() => {
      "worklet";
      sharedTail.set(tail);
      candleCount.set(totalCount);
    });
  }, [sharedTail, tail, candleCount, totalCount]);

  useEffect(() => {
    scheduleOnUI(() => {
      "worklet";
      const previousTime = sharedHead.get()[0]?.time ?? 0;
      sharedHead.set(head);
      if (isFollowingLatest(scrollOffset.get())) return;
      // New candles must not move the older ones that the user has scrolled to.
      const addedCount = head
        .concat(sharedTail.get())
        .findIndex(({ time }) => time <= previousTime);
      if (addedCount > 0) scrollOffset.set(scrollOffset.get() + addedCount);
    });
  }, [sharedHead, sharedTail, head, scrollOffset]);

  const candles = useDerivedValue(() => sharedHead.get().concat(sharedTail.get()));
  const viewport = useDerivedValue(() =>
    clampViewport(
      { scrollOffset: scrollOffset.get(), visibleCount: visibleCount.get() },
      candleCount.get(),
    ),
  );

  useAnimatedReaction(
    () => getBufferCount(viewport.get()),
    (neededCount, previousCount) => {
      const isGrowing = neededCount > bufferCount && neededCount !== previousCount;
      if (isGrowing) scheduleOnRN(setBufferCount, neededCount);
    },
  );

  useAnimatedReaction(
    () => fitPriceRange(candles.get(), viewport.get(), fractionDigits),
    (range, previousRange) => {
      const { low, high } = previousRange ?? priceRange.get();
      if (!range || (range.low === low && range.high === high)) return;
      priceRange.set(withTiming(range, RESCALE_TIMING));
    },
  );

  return useMemo(
    () => ({ candles, candleCount, scrollOffset, visibleCount, viewport, priceRange, crosshairX }),
    [candles, candleCount, scrollOffset, visibleCount, viewport, priceRange, crosshairX],
  );
}

export function setViewport(model: ChartModel, { scrollOffset, visibleCount }: Viewport): void {
  "worklet";
  model.scrollOffset.set(scrollOffset);
  model.visibleCount.set(visibleCount);
}

/** Reads the viewport without waiting for `model.viewport`, which is updated once per frame. */
export function getViewport(model: ChartModel): Viewport {
  "worklet";
  return clampViewport(
    { scrollOffset: model.scrollOffset.get(), visibleCount: model.visibleCount.get() },
    model.candleCount.get(),
  );
}
