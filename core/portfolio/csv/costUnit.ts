import Big from "big.js";
import { getCurrencyUnit } from "../../prices/yahoo/minorUnits";

/** What a currency sign or code says about a cost. */
export interface CostUnit {
  /** The ISO 4217 codes that it can stand for. */
  currencies: string[];
  /** A major unit is 10 ** exponent of these units. */
  exponent: number;
}

const DOLLAR_CURRENCIES = ["USD", "CAD", "AUD", "NZD", "HKD", "SGD", "TWD", "MXN", "CLP", "ARS"];

const CURRENCIES_BY_SIGN = new Map([
  ["$", DOLLAR_CURRENCIES],
  ["US$", ["USD"]],
  ["$US", ["USD"]],
  ["C$", ["CAD"]],
  ["CA$", ["CAD"]],
  ["A$", ["AUD"]],
  ["AU$", ["AUD"]],
  ["NZ$", ["NZD"]],
  ["HK$", ["HKD"]],
  ["S$", ["SGD"]],
  ["R$", ["BRL"]],
  ["€", ["EUR"]],
  ["£", ["GBP"]],
  ["POUNDS", ["GBP"]],
  ["¥", ["JPY", "CNY"]],
  ["￥", ["JPY", "CNY"]],
  ["₹", ["INR"]],
  ["₩", ["KRW"]],
  ["₪", ["ILS"]],
  ["₺", ["TRY"]],
  ["R", ["ZAR"]],
  ["ZŁ", ["PLN"]],
  ["FR", ["CHF"]],
  ["KR", ["SEK", "NOK", "DKK", "ISK"]],
]);

/** Exchanges in these currencies quote hundredths, so a bare cost can be in either unit. */
export const UNIT_NAMES_BY_CURRENCY: Partial<Record<string, { minor: string; major: string }>> = {
  GBP: { minor: "pence", major: "pounds" },
  ZAR: { minor: "cents", major: "rand" },
  ILS: { minor: "agorot", major: "shekels" },
};

/** Returns undefined if `text` is not a currency sign or code. */
export function parseCostUnit(text: string): CostUnit | undefined {
  if (text === "") return undefined;
  const sign = text.toUpperCase().replace(/\.$/, "");
  const currencies = CURRENCIES_BY_SIGN.get(sign);
  if (currencies) return { currencies, exponent: 0 };
  if (sign === "CENTS") return { currencies: [...DOLLAR_CURRENCIES, "EUR", "ZAR"], exponent: 2 };
  // Letter case matters first, because GBp is pence and GBP is pounds.
  const exactUnit = getCurrencyUnit(sign === "P" || sign === "PENCE" ? "GBp" : text);
  const { currency, exponent } = exactUnit.currency ? exactUnit : getCurrencyUnit(sign);
  return currency ? { currencies: [currency], exponent } : undefined;
}

export function convertToMajorUnit(cost: string, exponent: number): string {
  return exponent === 0 ? cost : Big(`${cost}e-${exponent}`).toFixed();
}
