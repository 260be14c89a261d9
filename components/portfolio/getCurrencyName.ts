// Hermes has no Intl.DisplayNames.
const NAME_BY_CURRENCY: Partial<Record<string, string>> = {
  USD: "US dollar",
  EUR: "Euro",
  GBP: "British pound",
  JPY: "Japanese yen",
  CHF: "Swiss franc",
  CAD: "Canadian dollar",
  AUD: "Australian dollar",
  NZD: "New Zealand dollar",
  HKD: "Hong Kong dollar",
  SGD: "Singapore dollar",
  TWD: "Taiwan dollar",
  CNY: "Chinese yuan",
  INR: "Indian rupee",
  KRW: "South Korean won",
  SEK: "Swedish krona",
  NOK: "Norwegian krone",
  DKK: "Danish krone",
  PLN: "Polish złoty",
  BRL: "Brazilian real",
  MXN: "Mexican peso",
  ZAR: "South African rand",
  ILS: "Israeli shekel",
};

export function getCurrencyName(currency: string | null): string {
  return currency ? (NAME_BY_CURRENCY[currency] ?? currency) : "Currency not known";
}
