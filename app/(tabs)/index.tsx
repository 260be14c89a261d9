import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { CircleButton } from "@/components/ui/CircleButton";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { EmptyWatchlist } from "@/components/watchlist/EmptyWatchlist";
import { WatchlistRows } from "@/components/watchlist/WatchlistRows";
import { useStores } from "@/hooks/useRuntime";

export default function WatchlistScreen(): ReactElement {
  const router = useRouter();
  const isEmpty = useStore(useStores().watchlist, (state) => state.items.length === 0);
  return (
    <Screen>
      <TabHeader title="Watchlist">
        <CircleButton icon="magnify" label="Open search" onPress={() => router.push("/search")} />
      </TabHeader>
      {isEmpty ? <EmptyWatchlist /> : <WatchlistRows />}
    </Screen>
  );
}
