// app.config.ts loads this file in Node, so it imports types only.
import type { WidgetFamily } from "expo-widgets";
import type { WidgetName } from "../core/widgets/widgetProps";

export interface WidgetDefinition {
  name: WidgetName;
  displayName: string;
  description: string;
  families: WidgetFamily[];
  hasSymbolPicker: boolean;
}

export const WIDGET_DEFINITIONS: WidgetDefinition[] = [
  {
    name: "TickerWidget",
    displayName: "Single Ticker",
    description: "The price and daily change of one ticker.",
    families: [
      "systemSmall",
      "systemMedium",
      "accessoryCircular",
      "accessoryRectangular",
      "accessoryInline",
    ],
    hasSymbolPicker: true,
  },
  {
    name: "WatchlistWidget",
    displayName: "Watchlist",
    description: "Your first three to six tickers.",
    families: ["systemSmall", "systemMedium", "systemLarge", "accessoryRectangular"],
    hasSymbolPicker: false,
  },
  {
    name: "ChartWidget",
    displayName: "Chart",
    description: "How one ticker has moved over the day.",
    families: ["systemSmall", "systemMedium", "systemLarge", "accessoryRectangular"],
    hasSymbolPicker: true,
  },
  {
    name: "NewsWidget",
    displayName: "News",
    description: "The latest headlines from your feeds.",
    families: ["systemSmall", "systemMedium", "systemLarge", "accessoryRectangular"],
    hasSymbolPicker: false,
  },
];

/** The picker's default. Every other option's value is a ticker id, which contains a colon. */
export const FIRST_TICKER_OPTION = { name: "First in watchlist", value: "first" };

const symbolParameter = {
  title: "Ticker",
  type: "enum",
  dynamic: true,
  values: [FIRST_TICKER_OPTION],
  default: FIRST_TICKER_OPTION.value,
};

export const WIDGET_PLUGIN_OPTIONS = {
  enablePushNotifications: true,
  frequentUpdates: true,
  widgets: WIDGET_DEFINITIONS.map(
    ({ name, displayName, description, families, hasSymbolPicker }) => ({
      name,
      displayName,
      description,
      ios: {
        supportedFamilies: families,
        initialLayout: "./widgets/homeWidgets.ts",
        configuration: hasSymbolPicker
          ? { title: displayName, parameters: { symbol: symbolParameter } }
          : undefined,
      },
    }),
  ),
};
