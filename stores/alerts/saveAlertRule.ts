import type { AlertCondition } from "@/core/alerts/alertRule";
import type { Runtime } from "../runtime";
import type { SaveRuleOutcome } from "./alertRulesStore";
import { requestNotificationPermission } from "./requestNotificationPermission";

/** Saves `condition` in the rule that has `ruleId`, or in a new rule. */
export function saveAlertRule(
  runtime: Runtime,
  condition: AlertCondition,
  ruleId = runtime.services.device.createUuid(),
): SaveRuleOutcome {
  const { alertRules, notifications } = runtime.stores;
  const outcome = alertRules.saveRule(ruleId, condition);
  if (outcome === "saved" && notifications.getState().permission === "undetermined") {
    requestNotificationPermission(runtime);
  }
  return outcome;
}
