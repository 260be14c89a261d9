import { z } from "zod";

export const MAX_ALERT_RULES = 100;
export const MIN_THRESHOLD_PCT = 0.5;
export const MAX_THRESHOLD_PCT = 50;
export const MIN_WINDOW_MIN = 1;
export const MAX_WINDOW_MIN = 240;

export const thresholdPctSchema = z.number().min(MIN_THRESHOLD_PCT).max(MAX_THRESHOLD_PCT);
export const windowMinSchema = z.number().int().min(MIN_WINDOW_MIN).max(MAX_WINDOW_MIN);

/** Identifies a rule across registrations, so that its cooldown outlives toggling. */
export function getAlertRuleKey(tickerId: string, thresholdPct: number, windowMin: number): string {
  return `${tickerId}|${thresholdPct}|${windowMin}`;
}
