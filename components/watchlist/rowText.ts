import { getMarketLabel } from "@/components/ui/MarketBadge";
import { TONE_BY_DIRECTION, type Tone } from "@/constants/tones";
import { formatChangePercent, formatChangeValue, getDirection } from "@/core/format/formatChange";
import { MISSING_VALUE } from "@/core/format/formatNumber";
import { formatQuotePrice, getQuoteFormat } from "@/core/format/formatPrice";
import type { DisplayQuote } from "@/hooks/useQuote";

export interface RowText {
  price: string;
  change: string;
  tone: Tone;
  /** The figures and their state as one phrase for VoiceOver. */
  spokenValue: string;
}

export function getRowText(
  quote: DisplayQuote | undefined,
  isChangeInPercent: boolean,
  locale: string,
): RowText {
  if (!quote) {
    return { price: MISSING_VALUE, change: MISSING_VALUE, tone: "muted", spokenValue: "no price" };
  }
  const price = formatQuotePrice(quote, locale);
  const change = isChangeInPercent
    ? formatChangePercent(quote.changePct, locale)
    : formatChangeValue(quote.price, quote.dayOpen, getQuoteFormat(quote, locale));
  const spokenParts = [price, change, getMarketLabel(quote), quote.stale && "not live"];
  return {
    price,
    change,
    tone: quote.stale ? "muted" : TONE_BY_DIRECTION[getDirection(quote.changePct)],
    spokenValue: spokenParts.filter(Boolean).join(", "),
  };
}
