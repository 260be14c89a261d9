import { z } from "zod";
import {
  getLimitError,
  type Holding,
  holdingSchema,
  type Lot,
  mergeHoldings,
  replaceLotsById,
} from "@/core/portfolio/holding";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({
  holdings: z
    .array(holdingSchema)
    .refine(
      (holdings) => new Set(holdings.map(({ ticker }) => ticker.id)).size === holdings.length,
      "holdings must have distinct ticker ids",
    ),
});

export interface HoldingsStore extends PersistedStore<z.infer<typeof stateSchema>> {
  /** Returns the message of the exceeded limit, and changes nothing, if the lots do not fit. */
  addLots(additions: Holding[]): string | undefined;
  /** Replaces the lots that have the ids of `lots`. */
  replaceLots(tickerId: string, lots: Lot[]): void;
  /** A holding is removed with its last lot. */
  removeLots(tickerId: string, lots: Lot[]): void;
}

export function createHoldingsStore(persistence: Persistence): HoldingsStore {
  const store = persistence.createPersistedStore({
    key: "holdings",
    version: 1,
    schema: stateSchema,
    initialState: { holdings: [] },
  });

  function updateLots(tickerId: string, getNextLots: (lots: Lot[]) => Lot[]): void {
    const holdings = store
      .getState()
      .holdings.map((holding) =>
        holding.ticker.id === tickerId ? { ...holding, lots: getNextLots(holding.lots) } : holding,
      );
    store.setState({ holdings: holdings.filter(({ lots }) => lots.length > 0) });
  }

  return {
    ...store,

    addLots(additions) {
      const holdings = mergeHoldings(store.getState().holdings, additions);
      const limitError = getLimitError(holdings);
      if (!limitError) store.setState({ holdings });
      return limitError;
    },

    replaceLots(tickerId, lots) {
      updateLots(tickerId, (heldLots) => replaceLotsById(heldLots, lots));
    },

    removeLots(tickerId, lots) {
      const removedIds = new Set(lots.map((lot) => lot.id));
      updateLots(tickerId, (heldLots) => heldLots.filter((lot) => !removedIds.has(lot.id)));
    },
  };
}
