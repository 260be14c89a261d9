import { and, gte, isNotNull, ne } from "drizzle-orm";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import type { RuleIndex } from "@/relay/alerts/createRuleIndex";
import type { Database } from "@/relay/database/createDatabase";
import { registrations } from "@/relay/database/schema";

/** Only a full reload notices deleted rows whose rules never trigger. */
const RELOAD_INTERVAL_MS = 10 * MINUTE_MS;
/** Covers transactions that commit late, and clock differences between relay hosts. */
const OVERLAP_MS = 5 * SECOND_MS;

/** Returns a function that copies into `index` the rows registered since its previous call. */
export function createRuleLoader(
  database: Database,
  index: RuleIndex,
): (nowMs: number) => Promise<void> {
  const { deviceId, pushToken, alerts, lastFiringByRule, lastContactAt } = registrations;
  let loadedAt = 0;
  let reloadedAt = 0;

  return async (nowMs) => {
    const isReload = nowMs - reloadedAt >= RELOAD_INTERVAL_MS;
    const rows = await database.queries
      .select({ deviceId, pushToken, alerts, lastFiringByRule })
      .from(registrations)
      .where(
        isReload
          ? and(isNotNull(pushToken), ne(alerts, []))
          : gte(lastContactAt, loadedAt - OVERLAP_MS),
      );
    if (isReload) {
      index.clear();
      reloadedAt = nowMs;
    }
    for (const row of rows) index.storeRow(row);
    loadedAt = nowMs;
  };
}
