import type { TickerKind } from "@/core/prices/ticker";

export const DISCLAIMER = "Prices are for information only and are not investment advice.";

export const LABEL_BY_KIND: Record<TickerKind, string> = {
  crypto: "Crypto",
  stock: "Stock",
  index: "Index",
  commodity: "Commodity",
  currency: "Currency",
};
