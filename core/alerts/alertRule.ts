import { z } from "zod";
import { tickerIdSchema } from "../prices/ticker";

export const MAX_ALERT_RULES = 100;
export const MIN_THRESHOLD_PCT = 0.5;
export const MAX_THRESHOLD_PCT = 50;
export const MIN_WINDOW_MIN = 1;
export const MAX_WINDOW_MIN = 240;

export const thresholdPctSchema = z.number().min(MIN_THRESHOLD_PCT).max(MAX_THRESHOLD_PCT);
export const windowMinSchema = z.number().int().min(MIN_WINDOW_MIN).max(MAX_WINDOW_MIN);

export const alertRuleSchema = z.object({
  id: z.string(),
  tickerId: tickerIdSchema,
  thresholdPct: thresholdPctSchema,
  windowMin: windowMinSchema,
  enabled: z.boolean(),
  lastFiredAt: z.number().nullable(),
});

export type AlertRule = z.infer<typeof alertRuleSchema>;

/** The part of a rule that the user enters. No two rules have the same condition. */
export type AlertCondition = Pick<AlertRule, "tickerId" | "thresholdPct" | "windowMin">;

/** Identifies a rule across registrations, so that its cooldown outlives toggling. */
export function getAlertRuleKey(tickerId: string, thresholdPct: number, windowMin: number): string {
  return `${tickerId}|${thresholdPct}|${windowMin}`;
}

export function getConditionKey({ tickerId, thresholdPct, windowMin }: AlertCondition): string {
  return getAlertRuleKey(tickerId, thresholdPct, windowMin);
}
