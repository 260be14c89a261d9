import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { Ticker, TickerKind } from "@/core/prices/ticker";

export const DISCLAIMER = "Prices are for information only and are not investment advice.";

export const LABEL_BY_KIND: Record<TickerKind, string> = {
  crypto: "Crypto",
  stock: "Stock",
  index: "Index",
  commodity: "Commodity",
  currency: "Currency",
};

/** Returns the line under a ticker's symbol: its name, or its kind if the name would repeat. */
export function getTickerSubtitle({ id, name, kind }: Ticker): string {
  return name === getDisplaySymbol(id) ? LABEL_BY_KIND[kind] : name;
}
