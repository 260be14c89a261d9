import { getProviderSymbol } from "./ticker";

const LABEL_BY_TICKER_ID: Record<string, string> = {
  "mkt:^GSPC": "S&P 500",
  "mkt:^DJI": "Dow",
  "mkt:^IXIC": "Nasdaq",
  "mkt:^GDAXI": "DAX",
  "mkt:^FCHI": "CAC 40",
  "mkt:^N225": "Nikkei",
  "mkt:GC=F": "Gold",
  "mkt:SI=F": "Silver",
  "mkt:HG=F": "Copper",
  "mkt:CL=F": "WTI",
  "mkt:BZ=F": "Brent",
  "mkt:NG=F": "Nat gas",
};

/** Returns the short label of a ticker, such as "S&P 500" for ^GSPC or "EUR/USD" for EURUSD=X. */
export function getDisplaySymbol(tickerId: string): string {
  const label = LABEL_BY_TICKER_ID[tickerId];
  if (label) return label;
  const symbol = getProviderSymbol(tickerId);
  // Yahoo omits the base of a pair whose base is USD: JPY=X is USD/JPY.
  const pair = /^([A-Z]{3})?([A-Z]{3})=X$/.exec(symbol);
  return pair ? `${pair[1] ?? "USD"}/${pair[2]}` : symbol.replace(/^\^/, "");
}
