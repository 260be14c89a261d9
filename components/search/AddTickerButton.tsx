import type { ReactElement } from "react";
import { CircleButton } from "@/components/ui/CircleButton";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { Ticker } from "@/core/prices/ticker";
import { useIsWatched } from "@/hooks/useIsWatched";

interface AddTickerButtonProps {
  ticker: Ticker;
  onPress: (ticker: Ticker) => void;
}

export function AddTickerButton({ ticker, onPress }: AddTickerButtonProps): ReactElement {
  const isWatched = useIsWatched(ticker.id);
  const symbol = getDisplaySymbol(ticker.id);
  return (
    <CircleButton
      size={34}
      icon={isWatched ? "check" : "plus"}
      tone={isWatched ? "muted" : "primary"}
      label={isWatched ? `${symbol} is in watchlist` : `Add ${symbol} to watchlist`}
      onPress={() => onPress(ticker)}
    />
  );
}
