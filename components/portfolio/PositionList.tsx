import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { OptionMenu } from "@/components/ui/OptionMenu";
import type { Option } from "@/components/ui/SegmentedControl";
import { getSliceIndex } from "@/core/portfolio/allocation";
import {
  type CurrencyGroup,
  type PositionSort,
  sortValuations,
} from "@/core/portfolio/currencyGroup";
import type { Holding } from "@/core/portfolio/holding";
import { useCurrencyGroups } from "@/hooks/usePortfolio";
import { useIsOnline } from "@/hooks/useQuote";
import { useStores } from "@/hooks/useRuntime";
import { CardList } from "./CardList";
import { getCardRowEdges } from "./CardRow";
import { CurrencyHeader } from "./CurrencyHeader";
import { getCurrencyName } from "./getCurrencyName";
import { PositionRow, type PositionRowProps } from "./PositionRow";
import { StorageNote } from "./StorageNote";
import { TotalCard } from "./TotalCard";

const SORT_OPTIONS: Option<PositionSort>[] = [
  { value: "value", label: "Value" },
  { value: "profit", label: "Total P/L" },
  { value: "profitPct", label: "Total P/L %" },
  { value: "today", label: "Today's P/L" },
  { value: "symbol", label: "Symbol" },
];

type ListItem =
  | { key: string; group: CurrencyGroup }
  | { key: string; row: Omit<PositionRowProps, "isAwaitingPrices"> };

function buildRowItems({ valuations }: CurrencyGroup, sort: PositionSort): ListItem[] {
  const rankByValuation = new Map(valuations.map((valuation, rank) => [valuation, rank]));
  return sortValuations(valuations, sort).map((valuation, index) => ({
    key: valuation.position.ticker.id,
    row: {
      valuation,
      sliceIndex: getSliceIndex(rankByValuation.get(valuation) ?? 0),
      isToday: sort === "today",
      ...getCardRowEdges(index, valuations.length),
    },
  }));
}

interface PositionListProps {
  holdings: Holding[];
  isAwaitingPrices: boolean;
}

export function PositionList({
  holdings,
  isAwaitingPrices,
}: PositionListProps): ReactElement | null {
  const { portfolioPreferences } = useStores();
  const { sort, leadingCurrency } = useStore(portfolioPreferences);
  const isOnline = useIsOnline();
  const groups = useCurrencyGroups(holdings);
  const leadingGroup =
    groups.find(({ currency }) => currency && currency === leadingCurrency) ?? groups[0];
  if (!leadingGroup) return null;

  const otherItems = groups
    .filter((group) => group !== leadingGroup)
    .flatMap((group) => [
      { key: `currency:${group.currency}`, group },
      ...buildRowItems(group, sort),
    ]);

  return (
    <CardList
      data={[...buildRowItems(leadingGroup, sort), ...otherItems]}
      keyExtractor={(item) => item.key}
      getItemType={(item) => ("row" in item ? "row" : "header")}
      renderItem={({ item }) =>
        "row" in item ? (
          <PositionRow {...item.row} isAwaitingPrices={isAwaitingPrices} />
        ) : (
          <CurrencyHeader group={item.group} isAwaitingPrices={isAwaitingPrices} />
        )
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {!isOnline && (
            <Banner icon="cloud-off-outline" text="You're offline" detail="Last known prices" />
          )}
          <TotalCard
            group={leadingGroup}
            currencies={groups.flatMap(({ currency }) => currency ?? [])}
            isAwaitingPrices={isAwaitingPrices}
          />
          <View style={styles.sortRow}>
            <AppText role="heading" variant="label" tone="muted" style={styles.currencyName}>
              {getCurrencyName(leadingGroup.currency)}
            </AppText>
            <OptionMenu
              title="Sort by"
              options={SORT_OPTIONS}
              value={sort}
              onChange={(nextSort) => portfolioPreferences.setState({ sort: nextSort })}
            />
          </View>
        </View>
      }
      ListFooterComponent={StorageNote}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10 },
  sortRow: { marginTop: -4, paddingHorizontal: 4, flexDirection: "row", alignItems: "center" },
  currencyName: { flex: 1 },
});
