import type { ActivityProps, TickerStatus } from "./activityProps";

type DisplayedPrices = Pick<ActivityProps, "featured" | "tickers">;

function isShownAsCurrent(status: TickerStatus): boolean {
  return status === "live" || status === "delayed";
}

/** Dims the prices shown as current. They take the featured ticker's time, as they carry none. */
export function markPricesStale({ featured, tickers }: DisplayedPrices): DisplayedPrices {
  return {
    featured: isShownAsCurrent(featured.status) ? { ...featured, status: "stale" } : featured,
    tickers: tickers.map((ticker) =>
      isShownAsCurrent(ticker.status)
        ? { ...ticker, status: "stale", time: featured.time }
        : ticker,
    ),
  };
}
