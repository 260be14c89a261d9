import { z } from "zod";
import {
  type AlertCondition,
  type AlertRule,
  alertRuleSchema,
  getConditionKey,
  MAX_ALERT_RULES,
} from "@/core/alerts/alertRule";
import type { PersistedStore, Persistence } from "@/stores/persistence/createPersistence";

const stateSchema = z.object({
  /** In the order of creation. */
  rules: z
    .array(alertRuleSchema)
    .max(MAX_ALERT_RULES)
    .refine(
      (rules) => new Set(rules.map(getConditionKey)).size === rules.length,
      "rules must have distinct conditions",
    ),
});

export type SaveRuleOutcome = "saved" | "duplicate" | "full";

export interface AlertRulesStore extends PersistedStore<z.infer<typeof stateSchema>> {
  /** Creates an enabled rule, or changes the condition of the rule that has `id`. */
  saveRule(id: string, condition: AlertCondition): SaveRuleOutcome;
  setRuleEnabled(id: string, enabled: boolean): void;
  removeRule(id: string): void;
  removeRulesForTicker(tickerId: string): void;
  /** Adopts the relay's times, keyed by `getAlertRuleKey`, where they are later. */
  recordFiredTimes(lastFiredAtByRule: Record<string, number>): void;
}

export function createAlertRulesStore(persistence: Persistence): AlertRulesStore {
  const store = persistence.createPersistedStore({
    key: "alertRules",
    version: 1,
    schema: stateSchema,
    initialState: { rules: [] },
  });
  const getRules = (): AlertRule[] => store.getState().rules;

  function updateRule(id: string, changes: Partial<AlertRule>): void {
    const rules = getRules().map((rule) => (rule.id === id ? { ...rule, ...changes } : rule));
    store.setState({ rules });
  }

  return {
    ...store,

    saveRule(id, condition) {
      const rules = getRules();
      const key = getConditionKey(condition);
      const equalRule = rules.find((rule) => getConditionKey(rule) === key);
      if (equalRule) return equalRule.id === id ? "saved" : "duplicate";
      if (rules.some((rule) => rule.id === id)) {
        updateRule(id, { ...condition, lastFiredAt: null });
        return "saved";
      }
      if (rules.length >= MAX_ALERT_RULES) return "full";
      store.setState({ rules: [...rules, { id, ...condition, enabled: true, lastFiredAt: null }] });
      return "saved";
    },

    setRuleEnabled: (id, enabled) => updateRule(id, { enabled }),

    removeRule(id) {
      store.setState({ rules: getRules().filter((rule) => rule.id !== id) });
    },

    removeRulesForTicker(tickerId) {
      store.setState({ rules: getRules().filter((rule) => rule.tickerId !== tickerId) });
    },

    recordFiredTimes(lastFiredAtByRule) {
      for (const rule of getRules()) {
        const lastFiredAt = lastFiredAtByRule[getConditionKey(rule)] ?? 0;
        if (lastFiredAt > (rule.lastFiredAt ?? 0)) updateRule(rule.id, { lastFiredAt });
      }
    },
  };
}
