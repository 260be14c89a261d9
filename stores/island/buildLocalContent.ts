import { getDecimalSeparator } from "@/core/format/decimalSeparator";
import { type ActivityProps, buildActivityProps } from "@/core/island/buildActivityProps";
import { STALE_AFTER_MS } from "@/core/prices/quote";
import { SECOND_MS } from "@/core/time/clock";
import type { ActivityContent } from "@/services/liveActivityService";
import type { Runtime } from "../runtime";
import { getIslandTickerIds } from "../watchlist/watchlistStore";
import { getLocalTime } from "./freeTime";

/** Builds the island's props from the app's own quotes. Offline, only closing prices stay valid. */
export function buildLocalProps(
  runtime: Runtime,
  tickerIds: string[],
  rotationIndex: number,
): ActivityProps {
  const { services, stores } = runtime;
  const { quotesById, isOnline } = stores.quotes.getState();
  return buildActivityProps({
    ...getLocalTime(runtime),
    tickerIds,
    rotationIndex,
    getQuote(tickerId) {
      const quote = quotesById[tickerId];
      return quote && !isOnline && !quote.isMarketClosed ? { ...quote, stale: true } : quote;
    },
    pillMode: stores.islandSettings.getState().pillMode,
    decimalSeparator: getDecimalSeparator(services.device.locale),
  });
}

export function createActivityContent(props: ActivityProps, nowMs: number): ActivityContent {
  // Push timestamps are whole seconds. Backdating lets a push from this second replace the update.
  return { props, createdAt: nowMs - SECOND_MS, staleAt: nowMs + STALE_AFTER_MS };
}

/** Builds an update for the tickers on the island, of which there must be at least one. */
export function buildLocalContent(runtime: Runtime, rotationIndex: number): ActivityContent {
  const tickerIds = getIslandTickerIds(runtime.stores.watchlist.getState().items);
  const props = buildLocalProps(runtime, tickerIds, rotationIndex);
  return createActivityContent(props, runtime.services.clock.getNowMs());
}
