import { type ReactElement, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "@/components/ui/Button";
import type { Ticker } from "@/core/prices/ticker";
import { useRuntime } from "@/hooks/useRuntime";
import { authorizeHoldingsAccess } from "@/stores/portfolio/holdingsLock";
import { AddHoldingSheet } from "./AddHoldingSheet";

interface AddHoldingButtonProps {
  ticker: Ticker;
  style?: StyleProp<ViewStyle>;
}

export function AddHoldingButton({ ticker, style }: AddHoldingButtonProps): ReactElement {
  const runtime = useRuntime();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        mode="tonal"
        icon="plus"
        label="Add holding"
        onPress={() => authorizeHoldingsAccess(runtime).then(setIsOpen)}
        style={style}
      />
      {isOpen && <AddHoldingSheet ticker={ticker} onClose={() => setIsOpen(false)} />}
    </>
  );
}
