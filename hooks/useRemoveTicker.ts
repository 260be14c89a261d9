import { useCallback, useState } from "react";
import { countAlertRules, removeFromWatchlist } from "@/stores/watchlist/removeFromWatchlist";
import { useRuntime } from "./useRuntime";

export interface PendingRemoval {
  tickerId: string;
  ruleCount: number;
  confirmRemoval: () => void;
  cancelRemoval: () => void;
}

interface TickerRemoval {
  /** Removes the ticker at once, unless it has alert rules. */
  requestRemoval: (tickerId: string) => void;
  /** A removal that would delete alert rules. Show it with `RemoveTickerDialog`. */
  pendingRemoval: PendingRemoval | null;
}

export function useRemoveTicker(): TickerRemoval {
  const runtime = useRuntime();
  const [pendingRemoval, setPendingRemoval] = useState<PendingRemoval | null>(null);

  const requestRemoval = useCallback(
    (tickerId: string) => {
      const ruleCount = countAlertRules(runtime, tickerId);
      const cancelRemoval = (): void => setPendingRemoval(null);
      function confirmRemoval(): void {
        setPendingRemoval(null);
        removeFromWatchlist(runtime, tickerId);
      }
      if (ruleCount === 0) confirmRemoval();
      else setPendingRemoval({ tickerId, ruleCount, confirmRemoval, cancelRemoval });
    },
    [runtime],
  );

  return { requestRemoval, pendingRemoval };
}
