import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import { SECTION_GAP } from "@/constants/layout";
import { SUGGESTED_TICKERS } from "@/constants/suggestedTickers";
import type { Ticker } from "@/core/prices/ticker";
import { useStores } from "@/hooks/useRuntime";
import { SearchField } from "./SearchField";
import { SearchResults } from "./SearchResults";
import { TickerRow } from "./TickerRow";

const MAX_WATCHLIST_SHORTCUTS = 8;

interface TickerPickerProps {
  onPick: (ticker: Ticker) => void;
}

/** A search field with its results, for use inside a sheet. */
export function TickerPicker({ onPick }: TickerPickerProps): ReactElement {
  const [query, setQuery] = useState("");
  const items = useStore(useStores().watchlist, (state) => state.items);
  const watchedTickers = items.slice(0, MAX_WATCHLIST_SHORTCUTS).map((item) => item.ticker);
  const hasWatchlist = watchedTickers.length > 0;
  const renderTicker = (ticker: Ticker): ReactElement => (
    <TickerRow key={ticker.id} ticker={ticker} isFlush onPress={onPick} />
  );
  return (
    <View style={styles.picker}>
      <SearchField query={query} onChange={setQuery} />
      {query.trim() ? (
        <SearchResults query={query.trim()} renderTicker={renderTicker} />
      ) : (
        <Section title={hasWatchlist ? "From your watchlist" : "Popular"}>
          <ListGroup>
            {(hasWatchlist ? watchedTickers : SUGGESTED_TICKERS).map(renderTicker)}
          </ListGroup>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The fixed minimum keeps the sheet from jumping as results arrive.
  picker: { minHeight: 640, gap: SECTION_GAP },
});
