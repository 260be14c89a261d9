import { formatNumber } from "../format/formatNumber";
import { parseDecimal } from "../format/parseDecimal";
import {
  type AlertCondition,
  MAX_THRESHOLD_PCT,
  MAX_WINDOW_MIN,
  MIN_THRESHOLD_PCT,
  MIN_WINDOW_MIN,
  thresholdPctSchema,
  windowMinSchema,
} from "./alertRule";

const THRESHOLD_FRACTION_DIGITS = 2;

export interface AlertFormValues {
  tickerId: string;
  thresholdText: string;
  windowText: string;
}

export type AlertFormErrors = Partial<Record<keyof AlertFormValues, string>>;

export interface AlertFormResult {
  /** Null if there are errors. */
  condition: AlertCondition | null;
  errors: AlertFormErrors;
}

export function formatThreshold(thresholdPct: number, locale: string): string {
  const maxFractionDigits = THRESHOLD_FRACTION_DIGITS;
  return formatNumber(thresholdPct, { locale, minFractionDigits: 0, maxFractionDigits });
}

export function getAlertFormValues(condition: AlertCondition, locale: string): AlertFormValues {
  return {
    tickerId: condition.tickerId,
    thresholdText: formatThreshold(condition.thresholdPct, locale),
    windowText: String(condition.windowMin),
  };
}

function getThresholdError(thresholdPct: number, locale: string): string | undefined {
  if (!thresholdPctSchema.safeParse(thresholdPct).success) {
    return `Choose between ${formatThreshold(MIN_THRESHOLD_PCT, locale)} and ${MAX_THRESHOLD_PCT} percent`;
  }
  const roundedPct = Number(thresholdPct.toFixed(THRESHOLD_FRACTION_DIGITS));
  return roundedPct === thresholdPct ? undefined : "Use at most two decimals";
}

function getWindowError(windowMin: number): string | undefined {
  if (windowMinSchema.safeParse(windowMin).success) return undefined;
  return windowMin > MIN_WINDOW_MIN && windowMin < MAX_WINDOW_MIN
    ? "Use whole minutes"
    : `Choose between ${MIN_WINDOW_MIN} and ${MAX_WINDOW_MIN} minutes`;
}

export function parseAlertForm(
  { tickerId, thresholdText, windowText }: AlertFormValues,
  watchedTickerIds: string[],
  locale: string,
): AlertFormResult {
  const thresholdPct = parseDecimal(thresholdText, locale) ?? Number.NaN;
  const windowMin = parseDecimal(windowText, locale) ?? Number.NaN;
  const errors: AlertFormErrors = {
    tickerId: watchedTickerIds.includes(tickerId)
      ? undefined
      : "Choose a ticker from your watchlist",
    thresholdText: getThresholdError(thresholdPct, locale),
    windowText: getWindowError(windowMin),
  };
  const hasError = Object.values(errors).some(Boolean);
  return { condition: hasError ? null : { tickerId, thresholdPct, windowMin }, errors };
}
