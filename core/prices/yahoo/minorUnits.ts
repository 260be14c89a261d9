export interface CurrencyUnit {
  /** The ISO 4217 code of the major unit. */
  currency: string | null;
  /** A major unit is 10 ** exponent quoted units. */
  exponent: number;
}

// The codes are case-sensitive: GBp is pence and GBP is pounds.
const MINOR_UNITS = new Map<string | undefined, CurrencyUnit>([
  ["GBp", { currency: "GBP", exponent: 2 }],
  ["GBX", { currency: "GBP", exponent: 2 }],
  ["ZAc", { currency: "ZAR", exponent: 2 }],
  ["ILA", { currency: "ILS", exponent: 2 }],
  ["USX", { currency: "USD", exponent: 2 }],
  ["KWF", { currency: "KWD", exponent: 3 }],
]);

export function getCurrencyUnit(quotedCurrency: string | undefined): CurrencyUnit {
  const minorUnit = MINOR_UNITS.get(quotedCurrency);
  if (minorUnit) return minorUnit;
  const isCurrencyCode = quotedCurrency !== undefined && /^[A-Z]{3}$/.test(quotedCurrency);
  return { currency: isCurrencyCode ? quotedCurrency : null, exponent: 0 };
}

/** The default `significantDigits` removes only the rounding error of the division. */
export function convertToMajorUnits(
  price: number,
  { exponent }: CurrencyUnit,
  significantDigits = 15,
): number {
  return Number((price / 10 ** exponent).toPrecision(significantDigits));
}
