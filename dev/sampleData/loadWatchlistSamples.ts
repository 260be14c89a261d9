import type { Runtime } from "@/stores/runtime";
import { getSampleTicker } from "./getSampleTicker";

const ISLAND_TICKER_IDS = ["crypto:BTC", "crypto:ETH", "mkt:AAPL", "mkt:NVDA"];
const OTHER_TICKER_IDS = ["mkt:^GSPC", "mkt:VOD.L", "crypto:SHIB", "mkt:EURUSD=X", "mkt:GC=F"];

export function loadWatchlistSamples({ services, stores }: Runtime): void {
  const items = [...ISLAND_TICKER_IDS, ...OTHER_TICKER_IDS].map((tickerId) => ({
    ticker: getSampleTicker(tickerId),
    onIsland: ISLAND_TICKER_IDS.includes(tickerId),
    addedAt: services.clock.getNowMs(),
  }));
  stores.watchlist.setState({ items });
}
