import { getWidgetPalette } from "../constants/widgetPalette";
import { buildDeepLink } from "../core/deepLinks";
import { serializeTickers } from "../core/widgets/serializeTickers";
import type { WidgetPropsByName, WidgetTicker } from "../core/widgets/widgetProps";

const RISING_POINTS = [4, 0, 18, 26, 20, 38, 33, 52, 46, 44, 63, 58, 76, 70, 100, 92];

// Only the first ticker's statistics are ever shown.
const SAMPLE_STATISTICS = [
  { label: "Open", value: "$228.90" },
  { label: "High", value: "$231.70" },
  { label: "Low", value: "$228.78" },
];

const palette = getWidgetPalette("blue");
const url = buildDeepLink("/");

function createSampleTicker(
  symbol: string,
  name: string,
  price: string,
  change: string,
): WidgetTicker {
  const isUp = change.startsWith("+");
  const points = RISING_POINTS.map((point) => (isUp ? point : 100 - point));
  return {
    id: symbol,
    url,
    symbol,
    name,
    price: `$${price}`,
    change,
    direction: isUp ? "up" : "down",
    compactSymbol: symbol,
    compactPrice: price,
    compactChange: change,
    statistics: SAMPLE_STATISTICS,
    points,
    baseline: points[0] ?? 0,
    note: "",
    updatedAt: 1,
    time: "Sample",
    caption: "Sample prices",
    isDimmed: false,
  };
}

const tickers = [
  createSampleTicker("AAPL", "Apple Inc.", "231.46", "+1.12%"),
  createSampleTicker("BTC", "Bitcoin", "67,413", "+2.41%"),
  createSampleTicker("ETH", "Ethereum", "3,184", "−0.87%"),
  createSampleTicker("NVDA", "NVIDIA", "138.07", "+3.65%"),
  createSampleTicker("MSFT", "Microsoft", "428.15", "−0.34%"),
  createSampleTicker("SOL", "Solana", "172.40", "+4.08%"),
];

const headlines = [
  "The latest story from your feeds appears here",
  "Choose your outlets in Manage feeds",
  "Tap a headline to read it in Skerry",
].map((title) => ({ title, source: "Skerry", time: "Sample", url }));

/** What the widget gallery shows until the app has written its first snapshot. */
export const PLACEHOLDERS: WidgetPropsByName = {
  TickerWidget: { palette, url, ...serializeTickers(tickers), showsChart: false },
  ChartWidget: { palette, url, ...serializeTickers(tickers), showsChart: true },
  WatchlistWidget: { palette, url, tickers },
  NewsWidget: { palette, url, headlines },
};
