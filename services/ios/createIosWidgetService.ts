import type { WidgetTimelineEntry } from "expo-widgets";
import type { TimelineEntry } from "@/core/widgets/widgetProps";
import type { WidgetService } from "@/services/widgetService";
import { chartWidget, newsWidget, tickerWidget, watchlistWidget } from "@/widgets/homeWidgets";
import { FIRST_TICKER_OPTION } from "@/widgets/pluginOptions";

function convertEntries<Props extends object>(
  entries: TimelineEntry<Props>[],
): WidgetTimelineEntry<Props>[] {
  return entries.map(({ displayAt, props }) => ({ date: new Date(displayAt), props }));
}

export function createIosWidgetService(): WidgetService {
  return {
    writeSnapshot({ timelines, symbolOptions }) {
      const options = [FIRST_TICKER_OPTION, ...symbolOptions];
      tickerWidget.setConfigurationParameterEnum("symbol", options);
      chartWidget.setConfigurationParameterEnum("symbol", options);
      // updateTimeline also requests the reload.
      tickerWidget.updateTimeline(convertEntries(timelines.TickerWidget));
      chartWidget.updateTimeline(convertEntries(timelines.ChartWidget));
      watchlistWidget.updateTimeline(convertEntries(timelines.WatchlistWidget));
      newsWidget.updateTimeline(convertEntries(timelines.NewsWidget));
    },
  };
}
