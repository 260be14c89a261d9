import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { EmptyState } from "@/components/ui/EmptyState";
import { ScreenContent } from "@/components/ui/Screen";
import { Sparkline } from "@/components/ui/Sparkline";
import { SUGGESTED_TICKERS } from "@/constants/suggestedTickers";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useRuntime } from "@/hooks/useRuntime";
import { addToWatchlist } from "@/stores/watchlist/addToWatchlist";

const ILLUSTRATION_VALUES = [
  2, 1, 3.5, 2.4, 2.8, 2.2, 4.4, 3.2, 1.8, 4.6, 7, 7.4, 8.1, 6.6, 7.5, 6.4, 8.2, 9.4, 11.6, 12.4,
  11.2, 11.5, 13, 15,
];

export function EmptyWatchlist(): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  return (
    <ScreenContent>
      <EmptyState
        title="Add your first ticker"
        message="Stocks, crypto, indices, commodities and currencies, in one list."
        illustration={
          <Card style={styles.illustration}>
            <Sparkline
              values={ILLUSTRATION_VALUES}
              baseline={2}
              tone="gain"
              width={170}
              height={72}
            />
          </Card>
        }
      >
        <Button
          icon="magnify"
          label="Search"
          onPress={() => router.push("/search")}
          style={styles.button}
        />
        <ChipGroup isCentered>
          {SUGGESTED_TICKERS.map((ticker) => (
            <Chip
              key={ticker.id}
              icon="plus"
              label={getDisplaySymbol(ticker.id)}
              accessibilityLabel={`Add ${getDisplaySymbol(ticker.id)}`}
              onPress={() => addToWatchlist(runtime, ticker)}
            />
          ))}
        </ChipGroup>
      </EmptyState>
    </ScreenContent>
  );
}

const styles = StyleSheet.create({
  illustration: { padding: 22 },
  button: { alignSelf: "center", minWidth: 200, marginBottom: 8 },
});
