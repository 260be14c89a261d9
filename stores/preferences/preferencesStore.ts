import { z } from "zod";
import { COLOR_THEMES } from "@/constants/palettes";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({
  colorTheme: z.enum(COLOR_THEMES),
  watchlistSort: z.enum(["manual", "gainers", "losers", "name"]),
  changeDisplay: z.enum(["percent", "value"]),
});

type PreferencesState = z.infer<typeof stateSchema>;

export type WatchlistSort = PreferencesState["watchlistSort"];

export interface PreferencesStore extends PersistedStore<PreferencesState> {
  toggleChangeDisplay(): void;
}

export function createPreferencesStore(persistence: Persistence): PreferencesStore {
  const store = persistence.createPersistedStore<PreferencesState>({
    key: "preferences",
    version: 1,
    schema: stateSchema,
    initialState: { colorTheme: "blue", watchlistSort: "manual", changeDisplay: "percent" },
  });
  return {
    ...store,
    toggleChangeDisplay() {
      const isPercent = store.getState().changeDisplay === "percent";
      store.setState({ changeDisplay: isPercent ? "value" : "percent" });
    },
  };
}
