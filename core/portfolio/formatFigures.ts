import Big from "big.js";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { type Direction, formatChangePercent, getDirection } from "../format/formatChange";
import { formatNumber, formatSignedNumber, MISSING_VALUE } from "../format/formatNumber";
import { formatPrice, getCurrencyFractionDigits } from "../format/formatPrice";
import { MAX_FRACTION_DIGITS } from "./holding";
import type { Figures } from "./valuation";

const HIDDEN_VALUE = "••••";
const QUANTITY_FRACTION_DIGITS = 8;

/** Formats the figures of one currency. A missing figure is shown as a dash. */
export interface FigureFormatter {
  formatQuantity(quantity: Big | string): string;
  formatUnitCost(cost: Big | string): string;
  /** Such as 40 at $182.50. */
  formatPurchase(quantity: Big | string, cost: Big | string): string;
  formatMoney(amount: Big | undefined): string;
  formatSignedMoney(amount: Big | null | undefined): string;
  /** The amount and the percentage, such as +$20.00 (+10.00%). */
  formatProfit(figures: Figures | null): string;
  /** Agrees with the sign that `formatSignedMoney` prints. */
  getMoneyDirection(amount: Big | null | undefined): Direction;
}

interface FigureFormatOptions {
  locale: string;
  currency: string | null;
  /** Masks amounts and quantities. Percentages stay, since they reveal no balance. */
  isHidden?: boolean;
}

export function createFigureFormatter(options: FigureFormatOptions): FigureFormatter {
  const { locale, currency, isHidden } = options;
  const digits = getCurrencyFractionDigits(currency);
  const moneyFormat = { locale, currency, minFractionDigits: digits, maxFractionDigits: digits };
  const roundMoney = (amount: Big): number => amount.round(digits).toNumber();
  const mask = (text: string): string => (isHidden ? HIDDEN_VALUE : text);

  function formatQuantity(quantity: Big | string): string {
    // A quantity below 0.0001 gets the digits for five significant ones.
    const wideDigits = Math.min(4 - Big(quantity).e, MAX_FRACTION_DIGITS);
    const maxFractionDigits = Math.max(QUANTITY_FRACTION_DIGITS, wideDigits);
    return mask(
      formatNumber(Number(quantity), { locale, minFractionDigits: 0, maxFractionDigits }),
    );
  }

  function formatUnitCost(cost: Big | string): string {
    return mask(formatPrice(Number(cost), { locale, currency }));
  }

  function formatSignedMoney(amount: Big | null | undefined): string {
    return amount ? mask(formatSignedNumber(roundMoney(amount), moneyFormat)) : MISSING_VALUE;
  }

  return {
    formatSignedMoney,
    formatQuantity,
    formatUnitCost,
    formatPurchase: (quantity, cost) =>
      mask(`${formatQuantity(quantity)} at ${formatUnitCost(cost)}`),
    formatMoney: (amount) =>
      amount ? mask(formatNumber(roundMoney(amount), moneyFormat)) : MISSING_VALUE,
    getMoneyDirection: (amount) => getDirection(amount ? roundMoney(amount) : null, digits),

    formatProfit(figures) {
      if (!figures) return MISSING_VALUE;
      const percent = formatChangePercent(figures.profitPct, locale);
      return isHidden ? percent : `${formatSignedMoney(figures.profit)} (${percent})`;
    },
  };
}

/** Formats a YYYY-MM-DD date, such as Aug 15, 2025. */
export function formatCalendarDate(date: string): string {
  return format(parseISO(date), "MMM d, yyyy");
}

export function formatInteger(value: number, locale: string): string {
  return formatNumber(value, { locale, minFractionDigits: 0, maxFractionDigits: 0 });
}

/** Formats a count with its regular noun, such as "1 lot" or "2,000 lots". */
export function formatCount(count: number, noun: string, locale: string): string {
  return `${formatInteger(count, locale)} ${noun}${count === 1 ? "" : "s"}`;
}
