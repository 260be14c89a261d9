import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/ui/Button";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import { SUGGESTED_TICKERS } from "@/constants/suggestedTickers";
import type { Ticker } from "@/core/prices/ticker";
import { useStores } from "@/hooks/useRuntime";

interface SearchSuggestionsProps {
  renderTicker: (ticker: Ticker) => ReactNode;
}

/** Recent and popular tickers, shown before anything is typed. */
export function SearchSuggestions({ renderTicker }: SearchSuggestionsProps): ReactElement {
  const { recentSearches } = useStores();
  const recentTickers = useStore(recentSearches, (state) => state.tickers);
  const popularTickers = SUGGESTED_TICKERS.filter(
    ({ id }) => !recentTickers.some((recentTicker) => recentTicker.id === id),
  );
  return (
    <>
      {recentTickers.length > 0 && (
        <Section title="Recent searches">
          <ListGroup>
            {recentTickers.map(renderTicker)}
            <Button
              mode="text"
              label="Clear recent searches"
              onPress={recentSearches.clearTickers}
            />
          </ListGroup>
        </Section>
      )}
      {popularTickers.length > 0 && (
        <Section title="Popular">
          <ListGroup>{popularTickers.map(renderTicker)}</ListGroup>
        </Section>
      )}
    </>
  );
}
