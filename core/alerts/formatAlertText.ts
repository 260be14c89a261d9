import { formatChangePercent } from "../format/formatChange";
import { formatQuotePrice } from "../format/formatPrice";
import { getDisplaySymbol } from "../prices/getDisplaySymbol";
import type { SourceQuote } from "../prices/quote";
import type { PriceMove } from "./evaluateAlertRule";

export interface AlertText {
  title: string;
  body: string;
}

export function formatAlertText(
  quote: SourceQuote,
  { changePct, referencePrice }: PriceMove,
  windowMin: number,
  locale: string,
): AlertText {
  const change = formatChangePercent(changePct, locale);
  const price = formatQuotePrice(quote, locale);
  const previousPrice = formatQuotePrice({ ...quote, price: referencePrice }, locale);
  const delayNote = quote.delayMin > 0 ? ` Delayed ${quote.delayMin} min.` : "";
  return {
    title: `${getDisplaySymbol(quote.tickerId)} ${change} in ${windowMin} min`,
    body: `Now ${price}, ${changePct > 0 ? "up" : "down"} from ${previousPrice}.${delayNote}`,
  };
}
