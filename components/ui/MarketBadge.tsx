import type { ReactElement } from "react";
import type { SourceQuote } from "@/core/prices/quote";
import { Badge } from "./Badge";

type MarketState = Pick<SourceQuote, "isMarketClosed" | "delayMin">;

export function getMarketLabel({ isMarketClosed, delayMin }: MarketState): string | null {
  if (isMarketClosed) return "Closed";
  return delayMin > 0 ? "Delayed" : null;
}

interface MarketBadgeProps {
  quote: MarketState | undefined;
}

export function MarketBadge({ quote }: MarketBadgeProps): ReactElement | null {
  const label = quote && getMarketLabel(quote);
  return label ? <Badge label={label} /> : null;
}
