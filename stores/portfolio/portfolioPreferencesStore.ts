import { z } from "zod";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({
  sort: z.enum(["value", "profit", "profitPct", "today", "symbol"]),
  isBalanceHidden: z.boolean(),
  /** The currency whose total leads the screen. Null selects the one with the most tickers. */
  leadingCurrency: z.string().nullable(),
});

type PortfolioPreferences = z.infer<typeof stateSchema>;

export function createPortfolioPreferencesStore(
  persistence: Persistence,
): PersistedStore<PortfolioPreferences> {
  return persistence.createPersistedStore<PortfolioPreferences>({
    key: "portfolioPreferences",
    version: 1,
    schema: stateSchema,
    initialState: { sort: "value", isBalanceHidden: false, leadingCurrency: null },
  });
}
