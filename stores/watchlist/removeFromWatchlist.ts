import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { Runtime } from "../runtime";

export function countAlertRules({ stores }: Runtime, tickerId: string): number {
  return stores.alertRules.getState().rules.filter((rule) => rule.tickerId === tickerId).length;
}

/** Removes a ticker with its alert rules. If it had none, the toast offers to undo the removal. */
export function removeFromWatchlist(runtime: Runtime, tickerId: string): void {
  const { watchlist, alertRules, toast } = runtime.stores;
  const { items } = watchlist.getState();
  const index = items.findIndex(({ ticker }) => ticker.id === tickerId);
  const item = items[index];
  if (!item) return;

  const hasRules = countAlertRules(runtime, tickerId) > 0;
  if (hasRules) alertRules.removeRulesForTicker(tickerId);
  watchlist.removeTicker(tickerId);
  const undoAction = { label: "Undo", onPress: () => watchlist.restoreItem(item, index) };
  toast.showToast({
    text: `${getDisplaySymbol(tickerId)} removed`,
    tone: "success",
    action: hasRules ? undefined : undoAction,
  });
}
