import type { AlertRule } from "../alerts/alertRule";
import type { DecimalSeparator } from "../format/decimalSeparator";
import type { SessionActivity } from "./islandSession";
import type { IslandSettings, Registration } from "./registration";

export interface RegistrationInput {
  activity: SessionActivity | null;
  islandTickerIds: string[];
  settings: IslandSettings;
  alertRules: AlertRule[];
  /** Null without notification permission. */
  pushToken: string | null;
  newsFeedIds: string[];
  decimalSeparator: DecimalSeparator;
  tzOffsetMin: number;
  isPro: boolean;
}

/** The fields whose change calls for a new request. The others are added when it is sent. */
export type RegistrationContent = Omit<
  Registration,
  "deviceId" | "revision" | "apnsEnvironment" | "freeSecondsLeft"
>;

/** Includes tokens, symbols and rules only while the relay has a use for them. */
export function buildRegistrationContent(input: RegistrationInput): RegistrationContent {
  const { activity, settings, pushToken, newsFeedIds, decimalSeparator } = input;
  const alerts = input.alertRules
    .filter((rule) => rule.enabled && pushToken !== null)
    .map(({ tickerId, thresholdPct, windowMin }) => ({
      symbol: tickerId,
      thresholdPct,
      windowMin,
    }));
  const hasNotifications = alerts.length > 0 || (settings.newsNotify && newsFeedIds.length > 0);
  return {
    pushToken: hasNotifications && pushToken ? pushToken : undefined,
    activityId: activity?.id,
    activityToken: activity?.token ?? undefined,
    symbols: activity ? input.islandTickerIds : [],
    alerts,
    tzOffsetMin: input.tzOffsetMin,
    islandSettings: { ...settings, newsFeedIds, decimalSeparator },
    isPro: input.isPro,
  };
}

export function hasRelayWork({ activityId, pushToken }: RegistrationContent): boolean {
  return activityId !== undefined || pushToken !== undefined;
}
