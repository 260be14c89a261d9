import { memo, type ReactElement, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { Divider } from "react-native-paper";
import { useReorderableDrag } from "react-native-reorderable-list";
import { SCREEN_MARGIN } from "@/constants/layout";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useStores } from "@/hooks/useRuntime";
import type { WatchItem } from "@/stores/watchlist/watchlistStore";
import { RemoveAction } from "./RemoveAction";
import { WatchlistRow } from "./WatchlistRow";

const REMOVE_ACTION = { name: "remove", label: "Remove" };
const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];

interface EditableRowProps {
  item: WatchItem;
  isReorderable: boolean;
  onRemove: (tickerId: string) => void;
}

/** Adds drag to reorder and swipe to remove, and their VoiceOver actions, to a row. */
export const EditableRow = memo(function EditableRow({
  item,
  isReorderable,
  onRemove,
}: EditableRowProps): ReactElement {
  const { watchlist, toast } = useStores();
  const startDrag = useReorderableDrag();
  const [isSwiped, setIsSwiped] = useState(false);
  const tickerId = item.ticker.id;

  function handleLongPress(): void {
    if (isReorderable) startDrag();
    else toast.showToast({ text: "Sort by My order to rearrange" });
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const index = watchlist.getState().items.indexOf(item);
    if (actionName === "remove") onRemove(tickerId);
    if (actionName === "moveUp") watchlist.moveItem(index, Math.max(0, index - 1));
    if (actionName === "moveDown") watchlist.moveItem(index, index + 1);
  }

  return (
    <>
      <Swipeable
        overshootRight={false}
        renderRightActions={(_progress, translation, swipeable) => (
          <RemoveAction
            symbol={getDisplaySymbol(tickerId)}
            translation={translation}
            isRevealed={isSwiped}
            onRevealChange={setIsSwiped}
            onPress={() => {
              swipeable.close();
              onRemove(tickerId);
            }}
          />
        )}
      >
        <WatchlistRow
          item={item}
          isSwiped={isSwiped}
          onLongPress={handleLongPress}
          accessibilityActions={isReorderable ? [...MOVE_ACTIONS, REMOVE_ACTION] : [REMOVE_ACTION]}
          onAccessibilityAction={handleAction}
        />
      </Swipeable>
      <Divider bold style={styles.divider} />
    </>
  );
});

const styles = StyleSheet.create({
  divider: { marginLeft: SCREEN_MARGIN },
});
