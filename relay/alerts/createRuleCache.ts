import { and, gte, isNotNull, ne } from "drizzle-orm";
import { getAlertRuleKey } from "@/core/alerts/alertRule";
import type { AlertInput } from "@/core/alerts/evaluateAlertRule";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import type { Database } from "@/relay/database/createDatabase";
import type { PartialRow } from "@/relay/database/modifyRegistrations";
import { registrations } from "@/relay/database/schema";

/** Only a full reload notices deleted rows whose rules never trigger. */
const RELOAD_INTERVAL_MS = 10 * MINUTE_MS;
/** Covers transactions that commit late, and clock differences between relay hosts. */
const OVERLAP_MS = 10 * SECOND_MS;

export interface DeviceRule extends AlertInput {
  tickerId: string;
}

export type RuleRow = PartialRow<"pushToken" | "alerts" | "lastFiringByRule">;

/** A copy of every device's rules. It only selects candidates; the locked row decides. */
export interface RuleCache {
  rulesByDeviceId: Map<string, DeviceRule[]>;
  storeRow(row: RuleRow): void;
  /** Reads the rows that were registered since the previous call. */
  refresh(nowMs: number): Promise<void>;
}

export function getDeviceRules({ pushToken, alerts, lastFiringByRule }: RuleRow): DeviceRule[] {
  if (!pushToken) return [];
  return alerts.map(({ symbol, thresholdPct, windowMin }) => ({
    tickerId: symbol,
    thresholdPct,
    windowMin,
    lastFiring: lastFiringByRule[getAlertRuleKey(symbol, thresholdPct, windowMin)],
  }));
}

export function createRuleCache(database: Database): RuleCache {
  const rulesByDeviceId = new Map<string, DeviceRule[]>();
  let refreshedAt = 0;
  let reloadedAt = 0;

  function storeRow(row: RuleRow): void {
    const rules = getDeviceRules(row);
    if (rules.length > 0) rulesByDeviceId.set(row.deviceId, rules);
    else rulesByDeviceId.delete(row.deviceId);
  }

  async function refresh(nowMs: number): Promise<void> {
    const { deviceId, pushToken, alerts, lastFiringByRule, lastContactAt } = registrations;
    const isReload = nowMs - reloadedAt >= RELOAD_INTERVAL_MS;
    const rows = await database.queries
      .select({ deviceId, pushToken, alerts, lastFiringByRule })
      .from(registrations)
      .where(
        isReload
          ? and(isNotNull(pushToken), ne(alerts, []))
          : gte(lastContactAt, refreshedAt - OVERLAP_MS),
      );
    if (isReload) {
      rulesByDeviceId.clear();
      reloadedAt = nowMs;
    }
    for (const row of rows) storeRow(row);
    refreshedAt = nowMs;
  }

  return { rulesByDeviceId, storeRow, refresh };
}
