// The Xcode build bundles this file to embed the layouts, and resolves only relative imports.
import { createWidget } from "expo-widgets";
import { NewsLayout } from "./newsLayout";
import { PLACEHOLDERS } from "./placeholders";
import { TickerLayout } from "./tickerLayout";
import { WatchlistLayout } from "./watchlistLayout";

export const tickerWidget = createWidget("TickerWidget", TickerLayout, PLACEHOLDERS.TickerWidget);
export const chartWidget = createWidget("ChartWidget", TickerLayout, PLACEHOLDERS.ChartWidget);
export const watchlistWidget = createWidget(
  "WatchlistWidget",
  WatchlistLayout,
  PLACEHOLDERS.WatchlistWidget,
);
export const newsWidget = createWidget("NewsWidget", NewsLayout, PLACEHOLDERS.NewsWidget);
