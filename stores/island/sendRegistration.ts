import { getDecimalSeparator } from "@/core/format/decimalSeparator";
import { REQUEST_TIMEOUT_MS } from "@/core/http/fetchWithTimeout";
import {
  buildRegistrationContent,
  hasRelayWork,
  type RegistrationContent,
} from "@/core/island/buildRegistration";
import { getRunningActivity } from "@/core/island/islandSession";
import type {
  IslandSettings,
  Registration,
  RegistrationResponse,
} from "@/core/island/registration";
import { RelayStatusError } from "@/services/relayClient";
import type { Runtime } from "../runtime";
import { getIslandTickerIds } from "../watchlist/watchlistStore";
import { getLocalTime, getRemainingFreeSeconds } from "./freeTime";

/** Both sides round their counts, so adopting a smaller difference would only jolt the countdown. */
const COUNT_TOLERANCE_SEC = 2;

/** A request takes longer than this only if the app was suspended while it was in flight. */
const MAX_OUTCOME_AGE_MS = 2 * REQUEST_TIMEOUT_MS;

export function getRegistrationContent(runtime: Runtime): RegistrationContent {
  const { services, stores } = runtime;
  const { feeds } = stores.feeds.getState();
  return buildRegistrationContent({
    activity: stores.islandSession.getState().activity,
    islandTickerIds: getIslandTickerIds(stores.watchlist.getState().items),
    settings: stores.islandSettings.getState(),
    alertRules: stores.alertRules.getState().rules,
    pushToken: stores.notifications.getState().pushToken,
    newsFeedIds: feeds.filter((feed) => feed.builtIn && feed.enabled).map((feed) => feed.id),
    decimalSeparator: getDecimalSeparator(services.device.locale),
    tzOffsetMin: getLocalTime(runtime).tzOffsetMin,
    isPro: stores.entitlement.getState().isPro,
  });
}

function adoptRelayCount(runtime: Runtime, relaySecondsLeft: number | null): void {
  const secondsLeft = getRemainingFreeSeconds(runtime);
  if (relaySecondsLeft === null || secondsLeft === null) return;
  const isClose = Math.abs(relaySecondsLeft - secondsLeft) <= COUNT_TOLERANCE_SEC;
  if (isClose && relaySecondsLeft > 0) return;
  runtime.stores.freeUsage.setSecondsLeft(relaySecondsLeft, getLocalTime(runtime));
}

function applyResponse(
  runtime: Runtime,
  { activityId, activityToken, isPro }: RegistrationContent,
  { islandState, freeSecondsLeft, lastFiredAtByRule }: RegistrationResponse,
): void {
  const { alertRules, islandSession } = runtime.stores;
  alertRules.recordFiredTimes(lastFiredAtByRule);
  // After Stop the session has no activity, and the app's count stands.
  if (!activityId || activityId !== islandSession.getState().activity?.id) return;
  if (!isPro) adoptRelayCount(runtime, freeSecondsLeft);
  const hasToken = activityToken !== undefined;
  islandSession.dispatchEvent({ type: "relayReported", activityId, islandState, hasToken });
}

function applyRefusal(
  { stores }: Runtime,
  { activityId }: RegistrationContent,
  refusedSettings: IslandSettings,
): void {
  const session = stores.islandSession.getState();
  const { lastGoodSettings } = stores.registration.getState();
  if (lastGoodSettings && stores.islandSettings.getState() === refusedSettings) {
    stores.islandSettings.updateSettings(lastGoodSettings);
  }
  const isActivityRefused =
    activityId !== undefined &&
    activityId === session.activity?.id &&
    !getRunningActivity(session)?.isRegistered;
  if (isActivityRefused) stores.islandSession.dispatchEvent({ type: "stopped" });
  stores.toast.showToast({
    text: "Skerry's server refused the change. Your last settings still apply.",
    tone: "error",
  });
}

/** Without the relay's count, an activity that ended unobserved is charged the elapsed time. */
function applyFailure(runtime: Runtime): void {
  const { islandSession } = runtime.stores;
  const { state, activity } = islandSession.getState();
  if (state === "ended" && activity && getRemainingFreeSeconds(runtime) === 0) {
    islandSession.dispatchEvent({ type: "limitReached" });
  }
}

async function putRegistration(
  runtime: Runtime,
  fields: RegistrationContent & Pick<Registration, "deviceId" | "revision">,
): Promise<RegistrationResponse> {
  const { services, persistence } = runtime;
  // A relaunch must not forget the deviceId or reuse a revision.
  await persistence.flushWrites();
  return services.relay.putRegistration({
    ...fields,
    apnsEnvironment: await services.liveActivity.getApnsEnvironment(),
    freeSecondsLeft: getRemainingFreeSeconds(runtime) ?? undefined,
  });
}

/** Sends `content` and applies the outcome. Rejects if the request should be repeated. */
export async function sendRegistration(
  runtime: Runtime,
  content: RegistrationContent,
): Promise<void> {
  const { services, stores } = runtime;
  const settings = stores.islandSettings.getState();
  const identifiers = stores.registration.beginRevision(services.device.createUuid);
  const sentAt = services.clock.getNowMs();
  const [outcome] = await Promise.allSettled([
    putRegistration(runtime, { ...content, ...identifiers }),
  ]);

  const wasDataReset = stores.registration.getState().deviceId !== identifiers.deviceId;
  if (wasDataReset) return;
  const elapsedMs = services.clock.getNowMs() - sentAt;
  if (elapsedMs > MAX_OUTCOME_AGE_MS) {
    throw new Error(`the outcome is out of date after elapsedMs ${elapsedMs}`);
  }

  if (outcome.status === "fulfilled") {
    stores.registration.setState({
      hasRelayWork: hasRelayWork(content),
      lastGoodSettings: settings,
    });
    applyResponse(runtime, content, outcome.value);
    stores.islandStatus.setState({ relayStatus: "accepted" });
  } else if (outcome.reason instanceof RelayStatusError && outcome.reason.isRefusal) {
    applyRefusal(runtime, content, settings);
    stores.islandStatus.setState({ relayStatus: "refused" });
  } else {
    applyFailure(runtime);
    stores.islandStatus.setState({ relayStatus: "unreachable" });
    throw outcome.reason;
  }
}
