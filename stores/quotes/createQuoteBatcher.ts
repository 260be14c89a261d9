import type { QuoteTracker } from "@/core/prices/createQuoteTracker";
import type { Quote } from "@/core/prices/quote";
import type { Runtime } from "../runtime";
import { ageQuote, mergeQuote } from "./mergeQuote";

/**
 * Returns a function that copies the tracker's changed quotes into the store in one update.
 * Stored quotes that the tracker has no price for keep their price and turn stale with age.
 */
export function createQuoteBatcher(
  { services, stores }: Runtime,
  tracker: Pick<QuoteTracker, "getQuote">,
): (tickerIds: string[]) => void {
  const appliedQuotesById = new Map<string, Quote>();

  return (tickerIds) => {
    const nowMs = services.clock.getNowMs();
    const tzOffsetMin = services.device.getTzOffsetMin(nowMs);
    stores.quotes.setTzOffset(tzOffsetMin);
    const { quotesById } = stores.quotes.getState();
    const changedQuotes: Quote[] = [];

    for (const tickerId of new Set([...tickerIds, ...Object.keys(quotesById)])) {
      const storedQuote = quotesById[tickerId];
      const trackedQuote = tracker.getQuote(tickerId, tzOffsetMin);
      if (trackedQuote && (!storedQuote || trackedQuote !== appliedQuotesById.get(tickerId))) {
        appliedQuotesById.set(tickerId, trackedQuote);
        changedQuotes.push(mergeQuote(trackedQuote, storedQuote, tzOffsetMin));
      } else if (storedQuote) {
        const agedQuote = ageQuote(storedQuote, nowMs);
        if (agedQuote !== storedQuote) changedQuotes.push(agedQuote);
      }
    }
    stores.quotes.applyQuotes(changedQuotes);
  };
}
