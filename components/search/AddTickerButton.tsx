import type { ReactElement } from "react";
import { CircleButton } from "@/components/ui/CircleButton";
import type { Ticker } from "@/core/prices/ticker";
import { useIsWatched } from "@/hooks/useIsWatched";

interface AddTickerButtonProps {
  ticker: Ticker;
  onPress: (ticker: Ticker) => void;
}

export function AddTickerButton({ ticker, onPress }: AddTickerButtonProps): ReactElement {
  const isWatched = useIsWatched(ticker.id);
  // A coin and a stock can share a symbol, so the label uses the name.
  return (
    <CircleButton
      size={34}
      icon={isWatched ? "check" : "plus"}
      tone={isWatched ? "muted" : "primary"}
      label={isWatched ? `${ticker.name} is in watchlist` : `Add ${ticker.name} to watchlist`}
      onPress={() => onPress(ticker)}
    />
  );
}
