import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { SCREEN_MARGIN } from "@/constants/layout";
import { useBottomInset } from "@/hooks/useBottomInset";

// Rows change order as prices move, and the viewport must not follow them.
const FIXED_VIEWPORT = { disabled: true };

/** A virtualized list within the screen margins. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <FlashList
      maintainVisibleContentPosition={FIXED_VIEWPORT}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom }}
      {...props}
    />
  );
}
