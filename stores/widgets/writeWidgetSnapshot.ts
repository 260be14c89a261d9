import { getWidgetPalette } from "@/constants/widgetPalette";
import { buildStories } from "@/core/news/buildStories";
import { buildWidgetSnapshot } from "@/core/widgets/buildWidgetSnapshot";
import type { Runtime } from "@/stores/runtime";

/** Writes the watchlist, its quotes and the latest headlines to the app group. */
export function writeWidgetSnapshot({ services, stores }: Runtime): void {
  const nowMs = services.clock.getNowMs();
  const { quotesById } = stores.quotes.getState();
  const snapshot = buildWidgetSnapshot({
    tickers: stores.watchlist.getState().items.map((item) => item.ticker),
    getQuote: (tickerId) => quotesById[tickerId],
    headlines: buildStories(
      stores.news.getState().items,
      stores.feeds.getState().feeds,
      services.builtInFeeds,
    ),
    palette: getWidgetPalette(stores.preferences.getState().colorTheme),
    locale: services.device.locale,
    tzOffsetMin: services.device.getTzOffsetMin(nowMs),
    nowMs,
  });
  services.widgets.writeSnapshot(snapshot);
}
