import { getLimitError } from "@/core/portfolio/holding";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { BackupStates } from "./backupStates";

function getWatchedTickerIds({ watchlist }: BackupStates): Set<string> {
  return new Set(watchlist.items.map((item) => item.ticker.id));
}

function hasDuplicateIds(entries: { id: string }[]): boolean {
  return new Set(entries.map((entry) => entry.id)).size < entries.length;
}

/** Returns the message for the first conflict that the stores' own schemas do not detect. */
export function findInconsistency(states: BackupStates): string | undefined {
  const { rules } = states.alertRules;
  const { holdings } = states.holdings;
  const watchedTickerIds = getWatchedTickerIds(states);

  const orphanedRule = rules.find((rule) => !watchedTickerIds.has(rule.tickerId));
  if (orphanedRule) {
    return `It has an alert for ${getDisplaySymbol(orphanedRule.tickerId)}, which isn't in its watchlist.`;
  }
  if (hasDuplicateIds(rules)) return "It lists an alert twice.";

  const conflictingHolding = holdings.find((holding) => hasDuplicateIds(holding.lots));
  if (conflictingHolding) {
    return `It lists a lot of ${getDisplaySymbol(conflictingHolding.ticker.id)} twice.`;
  }
  return getLimitError(holdings);
}

/**
 * A ticker and its rules are removed in two writes, so a killed app can leave a rule behind.
 * Exporting that rule would make the whole file unrestorable.
 */
export function dropOrphanedRules(states: BackupStates): BackupStates {
  const watchedTickerIds = getWatchedTickerIds(states);
  const rules = states.alertRules.rules.filter((rule) => watchedTickerIds.has(rule.tickerId));
  return { ...states, alertRules: { rules } };
}
