import {
  asapScheduler,
  auditTime,
  filter,
  interval,
  merge,
  Observable,
  type Subscription,
  switchMap,
  take,
  tap,
} from "rxjs";
import { shallow } from "zustand/shallow";
import { getBackoffMs } from "@/core/http/getBackoffMs";
import { hasRelayWork } from "@/core/island/buildRegistration";
import { getRunningActivity } from "@/core/island/islandSession";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { RelayStatusError } from "@/services/relayClient";
import { observeStore } from "../observeStore";
import type { Runtime } from "../runtime";
import { observeForegroundTicks } from "./observeForegroundTicks";
import { getRegistrationContent, sendRegistration } from "./sendRegistration";

const BACKOFF = { initialMs: SECOND_MS, maxMs: MINUTE_MS };

/** iOS suspends the app within this time after it leaves the foreground or is woken. */
const MAX_BACKGROUND_RUN_SEC = 30;

interface RelayRequest {
  /** Equal for requests with the same effect. */
  key: string;
  send(): Promise<void>;
}

interface Retry {
  key: string;
  failureCount: number;
  dueAt: number;
}

function observeRequestInputs({ stores }: Runtime): Observable<unknown> {
  const selectState = (state: unknown): unknown => state;
  return merge(
    observeStore(stores.islandSession, selectState),
    observeStore(stores.islandSettings, selectState),
    observeStore(stores.watchlist, selectState),
    observeStore(stores.alertRules, selectState),
    observeStore(stores.notifications, selectState),
    observeStore(stores.feeds, selectState),
    observeStore(stores.entitlement, selectState),
    observeStore(stores.registration, ({ deviceId }) => deviceId),
  );
}

/** Registers the latest state and deletes discarded registrations, one request at a time. */
export function startRegistrationSync(runtime: Runtime): Subscription {
  const { services, stores } = runtime;
  let isSending = false;
  let sentKey: string | null = null;
  let retry: Retry | null = null;
  let throttledUntil = 0;

  function getRegistrationRequest(): RelayRequest | null {
    const content = getRegistrationContent(runtime);
    const registration = stores.registration.getState();
    if (!hasRelayWork(content) && !registration.hasRelayWork) {
      // Settings that were never sent must not be undone by a later, unrelated refusal.
      const lastGoodSettings = stores.islandSettings.getState();
      if (!shallow(lastGoodSettings, registration.lastGoodSettings)) {
        stores.registration.setState({ lastGoodSettings });
      }
      return null;
    }
    // An activity that has just ended is sent again unchanged, to get the relay's report on it.
    const isRunning = getRunningActivity(stores.islandSession.getState()) !== null;
    const key = JSON.stringify([content, isRunning]);
    if (key === sentKey && registration.deviceId !== null) return null;
    return {
      key,
      async send() {
        sentKey = key;
        await sendRegistration(runtime, content);
      },
    };
  }

  function getDeletionRequest(): RelayRequest | null {
    const currentId = stores.registration.getState().deviceId;
    const deviceId = stores.pendingDeletions.getState().deviceIds.find((id) => id !== currentId);
    if (!deviceId) return null;
    return {
      key: deviceId,
      async send() {
        await services.relay.deleteRegistration(deviceId);
        stores.pendingDeletions.removeDeviceId(deviceId);
      },
    };
  }

  function scheduleRetry(key: string, error: unknown): void {
    const nowMs = services.clock.getNowMs();
    const failureCount = retry?.key === key ? retry.failureCount + 1 : 1;
    retry = { key, failureCount, dueAt: nowMs + getBackoffMs(failureCount, BACKOFF) };
    if (key === sentKey) sentKey = null;
    if (error instanceof RelayStatusError) throttledUntil = nowMs + error.retryAfterMs;
  }

  async function sendNextRequest(): Promise<void> {
    const nowMs = services.clock.getNowMs();
    if (isSending || subscription.closed || nowMs < throttledUntil) return;
    const request = getRegistrationRequest() ?? getDeletionRequest();
    if (!request || (request.key === retry?.key && nowMs < retry.dueAt)) return;

    isSending = true;
    try {
      await request.send();
      retry = null;
    } catch (error) {
      scheduleRetry(request.key, error);
    }
    isSending = false;
    await sendNextRequest();
  }

  /** Repeats the registration at once, because the relay's answer may have changed. */
  function refreshRegistration(): void {
    sentKey = null;
    retry = null;
  }

  const notification$ = new Observable((subscriber) =>
    services.push.onNotification((data) => subscriber.next(data)),
  );
  const ticks$ = observeForegroundTicks(services.device);
  const refresh$ = merge(
    ticks$.pipe(filter((event) => event === "foreground")),
    services.device.isOnline$.pipe(filter(Boolean)),
    notification$,
  );

  // An activity token can arrive in the background, and the island gets no push until it is sent.
  const backgroundTicks$ = merge(
    services.device.isActive$,
    observeStore(stores.islandSession, ({ activity }) => activity?.token),
  ).pipe(switchMap(() => interval(SECOND_MS).pipe(take(MAX_BACKGROUND_RUN_SEC))));

  const subscription = merge(
    observeRequestInputs(runtime),
    ticks$,
    backgroundTicks$,
    refresh$.pipe(tap(refreshRegistration)),
  )
    .pipe(auditTime(0, asapScheduler))
    .subscribe(sendNextRequest);
  return subscription;
}
