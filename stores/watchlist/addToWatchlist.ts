import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { Ticker } from "@/core/prices/ticker";
import type { Runtime } from "../runtime";
import type { ToastMessage } from "../shell/toastStore";
import { MAX_WATCHLIST_TICKERS } from "./watchlistStore";

/** Adds `ticker` and reports the outcome in a toast. Returns whether it is in the watchlist. */
export function addToWatchlist({ services, stores }: Runtime, ticker: Ticker): boolean {
  const outcome = stores.watchlist.addTicker(ticker, services.clock.getNowMs());
  const messageByOutcome: Record<typeof outcome, ToastMessage> = {
    added: { text: `${getDisplaySymbol(ticker.id)} added to watchlist`, tone: "success" },
    duplicate: { text: "Already in watchlist", tone: "success" },
    full: { text: `Watchlist holds up to ${MAX_WATCHLIST_TICKERS} tickers. Remove one first.` },
  };
  stores.toast.showToast(messageByOutcome[outcome]);
  return outcome !== "full";
}
