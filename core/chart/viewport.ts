export const DEFAULT_VISIBLE_COUNT = 48;
export const MIN_VISIBLE_COUNT = 12;
/** A shorter series leaves the left of the plot empty, instead of getting wider candles. */
const SHORT_SERIES_COUNT = 20;

/** The horizontal window, in candles. Both fields can be fractional. */
export interface Viewport {
  /** How many candles are hidden beyond the right edge. */
  scrollOffset: number;
  visibleCount: number;
}

export function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** While any part of the newest candle is visible, the chart scrolls along with new candles. */
export function isFollowingLatest(scrollOffset: number): boolean {
  "worklet";
  return scrollOffset < 1;
}

export function getMaxScrollOffset(visibleCount: number, candleCount: number): number {
  "worklet";
  return Math.max(candleCount - visibleCount, 0);
}

export function clampViewport(viewport: Viewport, candleCount: number): Viewport {
  "worklet";
  const maxVisibleCount = Math.max(candleCount, SHORT_SERIES_COUNT);
  const visibleCount = clampValue(viewport.visibleCount, MIN_VISIBLE_COUNT, maxVisibleCount);
  const maxScrollOffset = getMaxScrollOffset(visibleCount, candleCount);
  return { visibleCount, scrollOffset: clampValue(viewport.scrollOffset, 0, maxScrollOffset) };
}

/** Moves the candles by `widthRatio` of the plot's width; a positive ratio reveals older ones. */
export function panViewport(viewport: Viewport, widthRatio: number, candleCount: number): Viewport {
  "worklet";
  const { scrollOffset, visibleCount } = viewport;
  return clampViewport(
    { scrollOffset: scrollOffset + widthRatio * visibleCount, visibleCount },
    candleCount,
  );
}

/** Magnifies by `scale` around `focalRatio`, which is 0 at the left edge and 1 at the right. */
export function zoomViewport(
  viewport: Viewport,
  { scale, focalRatio }: { scale: number; focalRatio: number },
  candleCount: number,
): Viewport {
  "worklet";
  const scaled = { scrollOffset: 0, visibleCount: viewport.visibleCount / scale };
  const { visibleCount } = clampViewport(scaled, candleCount);
  const shift = (1 - focalRatio) * (viewport.visibleCount - visibleCount);
  return clampViewport({ scrollOffset: viewport.scrollOffset + shift, visibleCount }, candleCount);
}

/** Scrolls by the least amount that shows all of the candle at `index`. */
export function revealCandle({ scrollOffset, visibleCount }: Viewport, index: number): Viewport {
  "worklet";
  return { scrollOffset: clampValue(scrollOffset, index + 1 - visibleCount, index), visibleCount };
}

/** Returns the indices of the candles that are at least partly visible; `end` is exclusive. */
export function getVisibleRange(
  { scrollOffset, visibleCount }: Viewport,
  candleCount: number,
): { start: number; end: number } {
  "worklet";
  const end = Math.min(Math.ceil(scrollOffset + visibleCount), candleCount);
  return { start: Math.min(Math.floor(scrollOffset), end), end };
}

/** Returns the center of the candle at `index`. */
export function getCandleX(index: number, viewport: Viewport, plotWidth: number): number {
  "worklet";
  return plotWidth * (1 - (index + 0.5 - viewport.scrollOffset) / viewport.visibleCount);
}

/** Returns the index of the candle nearest to `x` among those whose center is in the plot. */
export function getIndexAtX(x: number, viewport: Viewport, plotWidth: number): number {
  "worklet";
  const { scrollOffset, visibleCount } = viewport;
  const index = Math.floor(scrollOffset + (1 - x / plotWidth) * visibleCount);
  return clampValue(index, Math.round(scrollOffset), Math.round(scrollOffset + visibleCount) - 1);
}

/**
 * Returns how many of the newest candles the UI thread needs: those up to the left edge and two
 * more screens. It is a power of two, so that it rarely changes during a gesture.
 */
export function getBufferCount({ scrollOffset, visibleCount }: Viewport): number {
  "worklet";
  return 2 ** Math.ceil(Math.log2(scrollOffset + 3 * visibleCount));
}
