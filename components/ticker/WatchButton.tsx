import type { ReactElement } from "react";
import { CircleButton } from "@/components/ui/CircleButton";
import { RemoveTickerDialog } from "@/components/watchlist/RemoveTickerDialog";
import type { Ticker } from "@/core/prices/ticker";
import { useIsWatched } from "@/hooks/useIsWatched";
import { useRemoveTicker } from "@/hooks/useRemoveTicker";
import { useRuntime } from "@/hooks/useRuntime";
import { addToWatchlist } from "@/stores/watchlist/addToWatchlist";

interface WatchButtonProps {
  ticker: Ticker;
}

export function WatchButton({ ticker }: WatchButtonProps): ReactElement {
  const runtime = useRuntime();
  const isWatched = useIsWatched(ticker.id);
  const { requestRemoval, pendingRemoval } = useRemoveTicker();
  return (
    <>
      <CircleButton
        icon={isWatched ? "star" : "star-outline"}
        tone={isWatched ? "primary" : "default"}
        label={isWatched ? "Remove from watchlist" : "Add to watchlist"}
        onPress={() => (isWatched ? requestRemoval(ticker.id) : addToWatchlist(runtime, ticker))}
      />
      {pendingRemoval && <RemoveTickerDialog removal={pendingRemoval} />}
    </>
  );
}
