import { MAX_ISLAND_TICKERS } from "@/core/island/registration";
import type { Runtime } from "../runtime";

/** Puts a ticker on the island or takes it off, and explains a refusal in a toast. */
export function setOnIsland({ stores }: Runtime, tickerId: string, onIsland: boolean): void {
  if (stores.watchlist.setOnIsland(tickerId, onIsland)) return;
  stores.toast.showToast({ text: `Island holds up to ${MAX_ISLAND_TICKERS}` });
}
