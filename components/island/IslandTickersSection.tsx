import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { MAX_ISLAND_TICKERS } from "@/core/island/registration";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useRuntime } from "@/hooks/useRuntime";
import { setOnIsland } from "@/stores/watchlist/setOnIsland";
import { getIslandTickerIds } from "@/stores/watchlist/watchlistStore";

export function IslandTickersSection(): ReactElement {
  const runtime = useRuntime();
  const router = useRouter();
  const { items } = useStore(runtime.stores.watchlist);
  const tickerCount = getIslandTickerIds(items).length;
  return (
    <Section
      title={`On island · ${tickerCount} of ${MAX_ISLAND_TICKERS}`}
      footnote={
        tickerCount > 0
          ? "They rotate in the order of your watchlist."
          : "The preview shows examples until you pick a ticker."
      }
    >
      <ChipGroup>
        {items.map(({ ticker, onIsland }) => (
          <Chip
            key={ticker.id}
            label={getDisplaySymbol(ticker.id)}
            icon={onIsland ? "check" : "plus"}
            isSelected={onIsland}
            onPress={() => setOnIsland(runtime, ticker.id, !onIsland)}
          />
        ))}
        {items.length === 0 && (
          <Chip label="Find a ticker" icon="magnify" onPress={() => router.push("/search")} />
        )}
      </ChipGroup>
    </Section>
  );
}
