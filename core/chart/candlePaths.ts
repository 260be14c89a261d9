import type { Candle } from "../prices/candle";
import type { ChartLayout } from "./chartLayout";
import { getPriceY, type PriceRange } from "./priceScale";
import { clampValue, getCandleX, getVisibleRange, type Viewport } from "./viewport";

/** In points. Narrower candles are drawn in groups, which bounds the length of the paths. */
const MIN_BAR_PITCH = 1.5;
const BODY_RATIO = 0.7;
const WICK_RATIO = 0.18;
const MAX_WICK_WIDTH = 1.4;

/** SVG path data in device pixels. Integer coordinates keep the edges sharp and the text short. */
export interface CandlePaths {
  rising: string;
  falling: string;
  risingVolume: string;
  fallingVolume: string;
}

/** One candle, or a group of neighbors, centered at `x`. */
interface Bar extends Omit<Required<Candle>, "time"> {
  x: number;
}

function buildBars(candles: Candle[], viewport: Viewport, groupSize: number, width: number): Bar[] {
  "worklet";
  const { start, end } = getVisibleRange(viewport, candles.length);
  const bars: Bar[] = [];
  let bar: Bar | undefined;
  candles.slice(start, end).forEach(({ open, high, low, close, volume }, offset) => {
    // Groups align to the index and not to the edge, so that they keep their shape while panning.
    const indexInGroup = (start + offset) % groupSize;
    if (!bar || indexInGroup === 0) {
      const centerIndex = start + offset - indexInGroup + (groupSize - 1) / 2;
      bar = { x: getCandleX(centerIndex, viewport, width), open, high, low, close, volume: 0 };
      bars.push(bar);
    }
    bar.open = open;
    bar.high = Math.max(bar.high, high);
    bar.low = Math.min(bar.low, low);
    bar.volume += volume ?? 0;
  });
  return bars;
}

function buildRectangle(left: number, top: number, width: number, height: number): string {
  "worklet";
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

/** Draws the visible part of `candles`, which are newest first. */
export function buildCandlePaths(
  candles: Candle[],
  viewport: Viewport,
  priceRange: PriceRange,
  layout: ChartLayout,
): CandlePaths {
  "worklet";
  const { plotWidth, pixelRatio } = layout;
  const candlePitch = plotWidth / viewport.visibleCount;
  const groupSize = 2 ** Math.max(Math.ceil(Math.log2(MIN_BAR_PITCH / candlePitch)), 0);
  const bars = buildBars(candles, viewport, groupSize, plotWidth);

  const pitch = candlePitch * groupSize * pixelRatio;
  const wickWidth = Math.round(clampValue(pitch * WICK_RATIO, 1, MAX_WICK_WIDTH * pixelRatio));
  // The body extends equally on both sides of the wick.
  const overhang = Math.max(Math.round((pitch * BODY_RATIO - wickWidth) / 2), 0);
  const bodyWidth = wickWidth + 2 * overhang;
  const minHeight = Math.round(pixelRatio);
  const plotBottom = Math.round(layout.plotHeight * pixelRatio);
  const maxVolume = bars.reduce((max, bar) => Math.max(max, bar.volume), 0);
  const getY = (price: number): number =>
    Math.round(getPriceY(price, priceRange, layout) * pixelRatio);

  const paths = { rising: "", falling: "", risingVolume: "", fallingVolume: "" };
  for (const { x, open, high, low, close, volume } of bars) {
    const isRising = close >= open;
    const wickLeft = Math.round(x * pixelRatio - wickWidth / 2);
    const bodyLeft = wickLeft - overhang;
    const wickTop = getY(high);
    const bodyTop = getY(Math.max(open, close));
    const bodyHeight = Math.max(getY(Math.min(open, close)) - bodyTop, minHeight);
    paths[isRising ? "rising" : "falling"] +=
      buildRectangle(wickLeft, wickTop, wickWidth, getY(low) - wickTop) +
      buildRectangle(bodyLeft, bodyTop, bodyWidth, bodyHeight);
    if (volume === 0) continue;
    const height = Math.ceil((volume / maxVolume) * layout.volumeHeight * pixelRatio);
    const volumeBar = buildRectangle(bodyLeft, plotBottom - height, bodyWidth, height);
    paths[isRising ? "risingVolume" : "fallingVolume"] += volumeBar;
  }
  return paths;
}

/** Returns lines across the plot at the vertical `positions`, which are in points. */
export function buildRulePath(positions: number[], layout: ChartLayout): string {
  "worklet";
  const { plotWidth, pixelRatio } = layout;
  return positions
    .map((y) => `M0 ${Math.round(y * pixelRatio)}h${plotWidth * pixelRatio}`)
    .join("");
}
