import { z } from "zod";
import { quoteSchema } from "@/core/prices/quote";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({ quotes: z.array(quoteSchema), tzOffsetMin: z.number() });

/** The last known quotes, shown at launch before any request. */
export type QuoteCacheStore = PersistedStore<z.infer<typeof stateSchema>>;

export function createQuoteCacheStore(persistence: Persistence): QuoteCacheStore {
  return persistence.createPersistedStore({
    key: "quoteCache",
    version: 1,
    schema: stateSchema,
    initialState: { quotes: [], tzOffsetMin: 0 },
    isCache: true,
  });
}
