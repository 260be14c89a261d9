import type { Holding } from "@/core/portfolio/holding";
import { getSampleTicker } from "./getSampleTicker";

type LotRow = [quantity: string, costPerUnit: string, purchaseDate?: string, note?: string];

/** Returns a holding of a ticker in the simulated market. */
export function buildHolding(tickerId: string, ...lotRows: LotRow[]): Holding {
  return {
    ticker: getSampleTicker(tickerId),
    lots: lotRows.map(([quantity, costPerUnit, purchaseDate, note], index) => ({
      id: `${tickerId}/${index}`,
      quantity,
      costPerUnit,
      purchaseDate,
      note,
    })),
  };
}
