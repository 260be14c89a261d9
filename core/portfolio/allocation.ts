import type { CurrencyGroup } from "./currencyGroup";

/** The positions beyond this many share one last slice. */
const NAMED_SLICE_COUNT = 6;

export interface AllocationSlice {
  /** Null for the slice of the remaining positions. */
  tickerId: string | null;
  sharePct: number;
}

/** Returns the slice of the position that has the index `rank` in its group. */
export function getSliceIndex(rank: number): number {
  return Math.min(rank, NAMED_SLICE_COUNT);
}

/** Divides the value of `group` into slices, largest position first. */
export function getAllocation({ valuations, total }: CurrencyGroup): AllocationSlice[] {
  if (!total) return [];
  const totalValue = total.value.toNumber();
  const slices: AllocationSlice[] = valuations
    .slice(0, NAMED_SLICE_COUNT)
    .flatMap(({ position, figures }) =>
      figures
        ? { tickerId: position.ticker.id, sharePct: (figures.value.toNumber() / totalValue) * 100 }
        : [],
    );
  if (!valuations[NAMED_SLICE_COUNT]?.figures) return slices;
  const namedPct = slices.reduce((sum, { sharePct }) => sum + sharePct, 0);
  return [...slices, { tickerId: null, sharePct: 100 - namedPct }];
}
