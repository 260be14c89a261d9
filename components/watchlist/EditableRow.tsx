import { memo, type ReactElement, useState } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { Divider } from "react-native-paper";
import { useReorderableDrag } from "react-native-reorderable-list";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { SCREEN_MARGIN } from "@/constants/layout";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useStores } from "@/hooks/useRuntime";
import type { WatchItem } from "@/stores/watchlist/watchlistStore";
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
  const { colors } = useAppTheme();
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

  function renderRemoveButton(swipeable: SwipeableMethods): ReactElement {
    return (
      <Touchable
        aria-hidden={!isSwiped}
        aria-label={`Remove ${getDisplaySymbol(tickerId)}`}
        onPress={() => {
          swipeable.close();
          onRemove(tickerId);
        }}
        style={[styles.remove, { backgroundColor: colors.lossContainer }]}
      >
        <Icon name="trash-can-outline" tone="loss" />
        <AppText variant="label" tone="loss">
          Remove
        </AppText>
      </Touchable>
    );
  }

  return (
    <>
      <Swipeable
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderRightActions={(_progress, _translation, swipeable) => renderRemoveButton(swipeable)}
      >
        <View style={isSwiped && styles.inert}>
          <WatchlistRow
            item={item}
            onLongPress={handleLongPress}
            accessibilityActions={
              isReorderable ? [...MOVE_ACTIONS, REMOVE_ACTION] : [REMOVE_ACTION]
            }
            onAccessibilityAction={handleAction}
          />
        </View>
      </Swipeable>
      <Divider bold style={styles.divider} />
    </>
  );
});

const styles = StyleSheet.create({
  remove: { minWidth: 92, alignItems: "center", justifyContent: "center", paddingHorizontal: 12 },
  inert: { pointerEvents: "none" },
  divider: { marginLeft: SCREEN_MARGIN },
});
