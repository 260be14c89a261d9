import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { IslandCard } from "@/components/island/IslandCard";
import { AppText } from "@/components/ui/AppText";
import { OptionMenu } from "@/components/ui/OptionMenu";
import type { Option } from "@/components/ui/SegmentedControl";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useStores } from "@/hooks/useRuntime";
import type { WatchlistSort } from "@/stores/preferences/preferencesStore";
import { OutageBanner } from "./OutageBanner";

const SORT_OPTIONS: Option<WatchlistSort>[] = [
  { value: "manual", label: "My order" },
  { value: "gainers", label: "Top gainers" },
  { value: "losers", label: "Top losers" },
  { value: "name", label: "Name" },
];

export function WatchlistHeader(): ReactElement {
  const { preferences } = useStores();
  const sort = useStore(preferences, (state) => state.watchlistSort);
  return (
    <View style={styles.header}>
      <IslandCard />
      <OutageBanner />
      <View style={styles.columnLabels}>
        <AppText variant="secondary" tone="muted">
          On island
        </AppText>
        <OptionMenu
          title="Sort by"
          options={SORT_OPTIONS}
          value={sort}
          onChange={(watchlistSort) => preferences.setState({ watchlistSort })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: 10 },
  columnLabels: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: -8,
    marginBottom: -6,
  },
});
