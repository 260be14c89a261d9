import { type ReactElement, useCallback } from "react";
import ReorderableList, { type ReorderableListRenderItem } from "react-native-reorderable-list";
import { useStore } from "zustand";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useRemoveTicker } from "@/hooks/useRemoveTicker";
import { useStores } from "@/hooks/useRuntime";
import { useSortedWatchItems } from "@/hooks/useSortedWatchItems";
import type { WatchItem } from "@/stores/watchlist/watchlistStore";
import { EditableRow } from "./EditableRow";
import { RemoveTickerDialog } from "./RemoveTickerDialog";
import { WatchlistHeader } from "./WatchlistHeader";
import { LONG_PRESS_MS } from "./WatchlistRow";

// The list takes over a touch only after the long press, which leaves quick swipes to the row.
// Taking over cancels a pending long press, whose timer runs late on a busy JavaScript thread.
const DRAG_ACTIVATION_MS = LONG_PRESS_MS + 100;

export function WatchlistRows(): ReactElement {
  const { watchlist, preferences } = useStores();
  const items = useSortedWatchItems();
  const isReorderable = useStore(preferences, (state) => state.watchlistSort === "manual");
  const paddingBottom = useBottomInset();
  const { requestRemoval, pendingRemoval } = useRemoveTicker();

  const renderItem = useCallback<ReorderableListRenderItem<WatchItem>>(
    ({ item }) => (
      <EditableRow item={item} isReorderable={isReorderable} onRemove={requestRemoval} />
    ),
    [isReorderable, requestRemoval],
  );

  return (
    <>
      <ReorderableList
        data={items}
        keyExtractor={(item) => item.ticker.id}
        renderItem={renderItem}
        onReorder={({ from, to }) => watchlist.moveItem(from, to)}
        // Its successor `panGesture` calls the builder API, but is typed as a Gesture Handler 3 hook.
        panActivateAfterLongPress={DRAG_ACTIVATION_MS}
        ListHeaderComponent={WatchlistHeader}
        contentContainerStyle={{ paddingBottom }}
        autoscrollThresholdOffset={{ end: paddingBottom }}
        windowSize={5}
      />
      {pendingRemoval && <RemoveTickerDialog removal={pendingRemoval} />}
    </>
  );
}
