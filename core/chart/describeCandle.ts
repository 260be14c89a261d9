import { formatPrice, type PriceFormatOptions } from "../format/formatPrice";
import type { ChartCandle } from "./chartCandle";
import { formatCandleTime } from "./chartText";

/** Returns the text that VoiceOver reads for `candle`. */
export function describeCandle(candle: ChartCandle, priceFormat: PriceFormatOptions): string {
  const prices = (["open", "high", "low", "close"] as const).map(
    (field) => `${field} ${formatPrice(candle[field], priceFormat)}`,
  );
  return `${formatCandleTime(candle.localTime)}: ${prices.join(", ")}`;
}
