import { DAY_MS } from "@/core/time/clock";
import type { Runtime } from "../runtime";
import { ageQuote } from "./mergeQuote";

const MAX_UNWATCHED_AGE_MS = DAY_MS;

/** Fills an empty quotes store from the cache. */
export function loadQuoteCache({ services, stores }: Runtime): void {
  if (Object.keys(stores.quotes.getState().quotesById).length > 0) return;
  const { quotes, tzOffsetMin } = stores.quoteCache.getState();
  const nowMs = services.clock.getNowMs();
  stores.quotes.setState({ tzOffsetMin });
  stores.quotes.applyQuotes(quotes.map((quote) => ageQuote(quote, nowMs)));
}

/** Saves the quotes of watched and held tickers, and other quotes that were seen recently. */
export function saveQuoteCache({ services, stores }: Runtime): void {
  const { quotesById, tzOffsetMin } = stores.quotes.getState();
  const userEntries = [
    ...stores.watchlist.getState().items,
    ...stores.holdings.getState().holdings,
  ];
  const userTickerIds = new Set(userEntries.map((entry) => entry.ticker.id));
  const minUpdatedAt = services.clock.getNowMs() - MAX_UNWATCHED_AGE_MS;
  const quotes = Object.values(quotesById).filter(
    (quote) => userTickerIds.has(quote.tickerId) || quote.updatedAt > minUpdatedAt,
  );
  stores.quoteCache.setState({ quotes, tzOffsetMin });
}
