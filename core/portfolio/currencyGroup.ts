import Big from "big.js";
import { buildFigures, type Figures, type Valuation } from "./valuation";

/** The positions in one currency. Currencies are never converted. */
export interface CurrencyGroup {
  currency: string | null;
  /** Largest value first. */
  valuations: Valuation[];
  /** The sums over the positions that have a price. Null when none has. */
  total: Figures | null;
  unpricedCount: number;
  staleCount: number;
}

export type PositionSort = "value" | "profit" | "profitPct" | "today" | "symbol";

/** Orders two figures largest first, with a missing one last. */
function compareDescending(a: Big | number | null = null, b: Big | number | null = null): number {
  if (a === null || b === null) return Number(a === null) - Number(b === null);
  return typeof b === "number" ? b - Number(a) : b.cmp(a);
}

const COMPARATORS: Record<PositionSort, (a: Valuation, b: Valuation) => number> = {
  value: (a, b) => compareDescending(a.figures?.value, b.figures?.value),
  profit: (a, b) => compareDescending(a.figures?.profit, b.figures?.profit),
  profitPct: (a, b) => compareDescending(a.figures?.profitPct, b.figures?.profitPct),
  today: (a, b) => compareDescending(a.figures?.todayProfit, b.figures?.todayProfit),
  symbol: (a, b) => a.position.ticker.symbol.localeCompare(b.position.ticker.symbol),
};

export function sortValuations(valuations: Valuation[], sort: PositionSort): Valuation[] {
  return [...valuations].sort(COMPARATORS[sort]);
}

function sumFigures(valuations: Valuation[]): Figures | null {
  if (!valuations.some(({ figures }) => figures)) return null;
  let value = Big(0);
  let cost = Big(0);
  let todayProfit: Big | null = Big(0);
  for (const { position, figures } of valuations) {
    if (!figures) continue;
    value = value.plus(figures.value);
    cost = cost.plus(position.cost);
    todayProfit = todayProfit && figures.todayProfit && todayProfit.plus(figures.todayProfit);
  }
  return buildFigures(value, cost, todayProfit);
}

/** Returns the group with the most tickers first, and the one without a currency last. */
export function groupByCurrency(valuations: Valuation[]): CurrencyGroup[] {
  const currencies = new Set(valuations.map(({ currency }) => currency));
  const groups = [...currencies].map((currency) => {
    const members = valuations.filter((valuation) => valuation.currency === currency);
    return {
      currency,
      valuations: sortValuations(members, "value"),
      total: sumFigures(members),
      unpricedCount: members.filter(({ figures }) => !figures).length,
      staleCount: members.filter(({ isStale }) => isStale).length,
    };
  });
  const getRank = (group: CurrencyGroup): number => (group.currency ? group.valuations.length : 0);
  return groups.sort((a, b) => getRank(b) - getRank(a));
}
