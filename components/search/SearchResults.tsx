import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import type { Ticker } from "@/core/prices/ticker";
import { useTickerSearch } from "@/hooks/useTickerSearch";
import { ResultGroup } from "./ResultGroup";

interface SearchResultsProps {
  query: string;
  renderTicker: (ticker: Ticker) => ReactNode;
}

export function SearchResults({ query, renderTicker }: SearchResultsProps): ReactElement {
  const cryptoSearch = useTickerSearch("crypto", query);
  const marketSearch = useTickerSearch("market", query);
  const hasNoMatch = [cryptoSearch, marketSearch].every(
    ({ status, tickers }) => status === "loaded" && tickers.length === 0,
  );

  if (hasNoMatch) {
    return (
      <View style={styles.noResults}>
        <EmptyState
          icon="magnify"
          title="No results"
          message={`Nothing matches “${query}”.\nTry a name or a symbol, such as AAPL.`}
        />
      </View>
    );
  }
  return (
    <>
      <ResultGroup
        title="Crypto"
        failureText="Crypto results unavailable"
        search={cryptoSearch}
        renderTicker={renderTicker}
      />
      <ResultGroup
        title="Stocks & more"
        failureText="Stock results unavailable"
        search={marketSearch}
        renderTicker={renderTicker}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Centered on the screen, the message would be behind the keyboard.
  noResults: { paddingTop: 40 },
});
