import { formatPrice } from "../format/formatPrice";
import { formatRecentTime } from "../format/formatTime";
import { getDisplaySymbol } from "../prices/getDisplaySymbol";
import type { SourceQuote } from "../prices/quote";
import { getLocalDate } from "../time/localDay";
import type { AlertCondition } from "./alertRule";
import { formatThreshold } from "./parseAlertForm";

/** Returns a title such as "BTC ±3% in 15 min". */
export function formatAlertCondition(condition: AlertCondition, locale: string): string {
  const threshold = formatThreshold(condition.thresholdPct, locale);
  return `${getDisplaySymbol(condition.tickerId)} ±${threshold}% in ${condition.windowMin} min`;
}

export function formatLastFired(lastFiredAt: number, nowMs: number, tzOffsetMin: number): string {
  const isToday = getLocalDate(lastFiredAt, tzOffsetMin) === getLocalDate(nowMs, tzOffsetMin);
  const time = formatRecentTime(lastFiredAt, nowMs, tzOffsetMin);
  return isToday ? `Last sent today at ${time}` : `Last sent ${time}`;
}

/** States the prices at which a move of `thresholdPct` from the quoted price ends. */
export function formatTriggerPrices(
  { price, precision }: Pick<SourceQuote, "price" | "precision">,
  thresholdPct: number,
  locale: string,
): string {
  const distance = Math.abs(price) * (thresholdPct / 100);
  const [current, upper, lower] = [price, price + distance, price - distance].map((value) =>
    formatPrice(value, { locale, precision }),
  );
  return `From ${current}, that is above ${upper} or below ${lower}.`;
}
