import type { Holding, Lot, LotFields } from "@/core/portfolio/holding";
import type { Addition } from "@/core/portfolio/planImport";
import type { Ticker } from "@/core/prices/ticker";
import type { Runtime } from "../runtime";

// Toasts are drawn outside the lock, so none of these names a ticker or an amount.

function storeLots({ stores }: Runtime, additions: Holding[]): boolean {
  const limitError = stores.holdings.addLots(additions);
  if (limitError) stores.toast.showToast({ text: limitError, tone: "error" });
  return !limitError;
}

/** Stores `additions` as new lots. Returns false, with a toast, if they exceed a limit. */
export function createLots(runtime: Runtime, additions: Addition[]): boolean {
  const { createUuid } = runtime.services.device;
  return storeLots(
    runtime,
    additions.map(({ ticker, lots }) => ({
      ticker,
      lots: lots.map((fields) => ({ id: createUuid(), ...fields })),
    })),
  );
}

export function addHolding(runtime: Runtime, ticker: Ticker, fields: LotFields): boolean {
  // A search result has no currency, so the stored ticker takes the one of its quote.
  const currency = runtime.stores.quotes.getState().quotesById[ticker.id]?.currency;
  const heldTicker = { ...ticker, currency: currency ?? ticker.currency };
  if (!createLots(runtime, [{ ticker: heldTicker, lots: [fields] }])) return false;
  runtime.stores.toast.showToast({ text: "Added to portfolio", tone: "success" });
  return true;
}

export function deleteLots(runtime: Runtime, { ticker, lots }: Holding): void {
  const { holdings, toast } = runtime.stores;
  holdings.removeLots(ticker.id, lots);
  toast.showToast({
    text: lots.length === 1 ? "Lot deleted" : "Lots deleted",
    action: { label: "Undo", onPress: () => storeLots(runtime, [{ ticker, lots }]) },
  });
}

/** `changedLots` is the result of `splitLots` for the lots of `holding`. */
export function recordSplit({ stores }: Runtime, holding: Holding, changedLots: Lot[]): void {
  const tickerId = holding.ticker.id;
  stores.holdings.replaceLots(tickerId, changedLots);
  stores.toast.showToast({
    text: "Split recorded",
    tone: "success",
    action: { label: "Undo", onPress: () => stores.holdings.replaceLots(tickerId, holding.lots) },
  });
}
