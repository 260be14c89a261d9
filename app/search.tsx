import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AddTickerButton } from "@/components/search/AddTickerButton";
import { SearchField } from "@/components/search/SearchField";
import { SearchResults } from "@/components/search/SearchResults";
import { SearchSuggestions } from "@/components/search/SearchSuggestions";
import { TickerRow } from "@/components/search/TickerRow";
import { Button } from "@/components/ui/Button";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { SCREEN_MARGIN } from "@/constants/layout";
import { getTickerPath } from "@/core/deepLinks";
import type { Ticker } from "@/core/prices/ticker";
import { useGoBack } from "@/hooks/useGoBack";
import { useRuntime } from "@/hooks/useRuntime";
import { addToWatchlist } from "@/stores/watchlist/addToWatchlist";

export default function SearchScreen(): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  const goBack = useGoBack();
  const [text, setText] = useState("");
  const query = text.trim();

  function recordSearchResult(ticker: Ticker): void {
    if (query) runtime.stores.recentSearches.recordTicker(ticker);
  }

  function openTicker(ticker: Ticker): void {
    recordSearchResult(ticker);
    router.push(getTickerPath(ticker.id));
  }

  function addTicker(ticker: Ticker): void {
    recordSearchResult(ticker);
    addToWatchlist(runtime, ticker);
  }

  const renderTicker = (ticker: Ticker): ReactElement => (
    <TickerRow
      key={ticker.id}
      ticker={ticker}
      onPress={openTicker}
      accessory={<AddTickerButton ticker={ticker} onPress={addTicker} />}
    />
  );

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.field}>
          <SearchField query={text} onChange={setText} />
        </View>
        <Button mode="text" label="Done" onPress={goBack} />
      </View>
      <ScreenContent keyboardDismissMode="on-drag">
        {query ? (
          <SearchResults query={query} renderTicker={renderTicker} />
        ) : (
          <SearchSuggestions renderTicker={renderTicker} />
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - 4,
    paddingVertical: 8,
    gap: 8,
  },
  field: { flex: 1 },
});
