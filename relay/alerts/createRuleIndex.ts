import { getAlertRuleKey } from "@/core/alerts/alertRule";
import { type AlertInput, evaluateAlertRule } from "@/core/alerts/evaluateAlertRule";
import type { TickerSnapshot } from "@/relay/alerts/createHistoryTracker";
import type { PartialRow } from "@/relay/database/modifyRegistrations";

export type RuleRow = PartialRow<"pushToken" | "alerts" | "lastFiringByRule">;

export interface DeviceRule extends AlertInput {
  deviceId: string;
  tickerId: string;
}

/** The rules with one ticker and window. As a rule itself, it fires whenever any of them can. */
interface RuleGroup extends AlertInput {
  rules: Set<DeviceRule>;
}

/** A copy of every device's rules. It only selects candidates; the locked row decides. */
export interface RuleIndex {
  /** Replaces the rules of the row's device. */
  storeRow(row: RuleRow): void;
  deleteDevice(deviceId: string): void;
  clear(): void;
  getTickerIds(): Set<string>;
  /** While prices are calm, this costs one evaluation per ticker and window, not per rule. */
  findTriggeredDeviceIds(snapshots: Map<string, TickerSnapshot>, nowMs: number): string[];
}

export function getDeviceRules(row: RuleRow): DeviceRule[] {
  if (!row.pushToken) return [];
  return row.alerts.map(({ symbol, thresholdPct, windowMin }) => ({
    deviceId: row.deviceId,
    tickerId: symbol,
    thresholdPct,
    windowMin,
    lastFiring: row.lastFiringByRule[getAlertRuleKey(symbol, thresholdPct, windowMin)],
  }));
}

export function createRuleIndex(): RuleIndex {
  const rulesByDeviceId = new Map<string, DeviceRule[]>();
  const groupsByTickerId = new Map<string, Map<number, RuleGroup>>();

  function addRule(rule: DeviceRule): void {
    const { tickerId, thresholdPct, windowMin } = rule;
    const groups = groupsByTickerId.get(tickerId) ?? new Map<number, RuleGroup>();
    const group = groups.get(windowMin) ?? { thresholdPct, windowMin, rules: new Set() };
    group.thresholdPct = Math.min(group.thresholdPct, thresholdPct);
    group.rules.add(rule);
    groupsByTickerId.set(tickerId, groups.set(windowMin, group));
  }

  function deleteRule(rule: DeviceRule): void {
    const groups = groupsByTickerId.get(rule.tickerId);
    const rules = groups?.get(rule.windowMin)?.rules;
    rules?.delete(rule);
    if (rules?.size === 0) groups?.delete(rule.windowMin);
    if (groups?.size === 0) groupsByTickerId.delete(rule.tickerId);
  }

  function deleteDevice(deviceId: string): void {
    rulesByDeviceId.get(deviceId)?.forEach(deleteRule);
    rulesByDeviceId.delete(deviceId);
  }

  return {
    storeRow(row) {
      deleteDevice(row.deviceId);
      const rules = getDeviceRules(row);
      rules.forEach(addRule);
      if (rules.length > 0) rulesByDeviceId.set(row.deviceId, rules);
    },

    deleteDevice,

    clear() {
      rulesByDeviceId.clear();
      groupsByTickerId.clear();
    },

    getTickerIds: () => new Set(groupsByTickerId.keys()),

    findTriggeredDeviceIds(snapshots, nowMs) {
      const deviceIds = new Set<string>();
      for (const [tickerId, { quote, history }] of snapshots) {
        for (const group of groupsByTickerId.get(tickerId)?.values() ?? []) {
          if (!evaluateAlertRule(group, quote.price, history, nowMs)) continue;
          for (const rule of group.rules) {
            if (evaluateAlertRule(rule, quote.price, history, nowMs)) deviceIds.add(rule.deviceId);
          }
        }
      }
      return [...deviceIds];
    },
  };
}
