import { buildDeepLink, getTickerPath } from "../deepLinks";
import { formatChangePercent, getDirection } from "../format/formatChange";
import { MISSING_VALUE } from "../format/formatNumber";
import { formatPrice, formatQuotePrice, getQuoteFormat } from "../format/formatPrice";
import {
  formatCompactChange,
  formatCompactPrice,
  formatCompactSymbol,
} from "../island/formatCompact";
import { getDisplaySymbol } from "../prices/getDisplaySymbol";
import type { Quote } from "../prices/quote";
import type { Ticker } from "../prices/ticker";
import { scaleSparkline } from "./scaleSparkline";
import type { WidgetTicker } from "./widgetProps";

const MAX_POINT_COUNT = 48;

/** The parts of a ticker's props that stay the same as its price ages. */
export type FormattedTicker = Omit<WidgetTicker, "time" | "caption" | "isDimmed">;

function formatStatistics(quote: Quote | undefined, locale: string): WidgetTicker["statistics"] {
  const formatValue = (value: number | null = null): string =>
    quote && value !== null ? formatPrice(value, getQuoteFormat(quote, locale)) : MISSING_VALUE;
  return [
    { label: "Open", value: formatValue(quote?.dayOpen) },
    { label: "High", value: formatValue(quote?.dayHigh) },
    { label: "Low", value: formatValue(quote?.dayLow) },
  ];
}

function getNote(quote: Quote | undefined): WidgetTicker["note"] {
  if (quote?.isMarketClosed) return "Closed";
  return quote?.delayMin ? "Delayed" : "";
}

export function formatWidgetTicker(
  ticker: Ticker,
  quote: Quote | undefined,
  locale: string,
): FormattedTicker {
  const symbol = getDisplaySymbol(ticker.id);
  const changePct = quote?.changePct ?? null;
  return {
    id: ticker.id,
    url: buildDeepLink(getTickerPath(ticker.id)),
    symbol,
    name: ticker.name,
    price: quote ? formatQuotePrice(quote, locale) : MISSING_VALUE,
    change: formatChangePercent(changePct, locale),
    direction: getDirection(changePct),
    compactSymbol: formatCompactSymbol(symbol),
    compactPrice: quote
      ? formatCompactPrice(quote.price, { locale, precision: quote.precision })
      : MISSING_VALUE,
    compactChange: formatCompactChange(changePct, locale),
    statistics: formatStatistics(quote, locale),
    note: getNote(quote),
    updatedAt: quote?.updatedAt ?? 0,
    ...scaleSparkline(quote?.sparkline ?? [], quote?.dayOpen ?? null, MAX_POINT_COUNT),
  };
}
