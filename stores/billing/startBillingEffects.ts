import {
  catchError,
  combineLatest,
  defer,
  EMPTY,
  filter,
  fromEventPattern,
  interval,
  merge,
  type Observable,
  type Subscription,
  skip,
  startWith,
  switchMap,
  takeUntil,
} from "rxjs";
import { shallow } from "zustand/shallow";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { observeStore } from "../observeStore";
import type { Runtime } from "../runtime";

const EXPIRY_POLL_INTERVAL_MS = SECOND_MS;
const EXPIRY_RECHECK_INTERVAL_MS = MINUTE_MS;

/** StoreKit reports no event when a subscription lapses, so this emits once it is past due. */
function observeExpiry({ services, stores }: Runtime): Observable<unknown> {
  let lastCheckAt = 0;
  return interval(EXPIRY_POLL_INTERVAL_MS).pipe(
    filter(() => {
      const { expiresAt } = stores.entitlement.getState();
      const nowMs = services.clock.getNowMs();
      if (expiresAt === null || nowMs < expiresAt) return false;
      if (nowMs - lastCheckAt < EXPIRY_RECHECK_INTERVAL_MS) return false;
      lastCheckAt = nowMs;
      return true;
    }),
  );
}

/** Keeps `stores.entitlement` equal to the App Store's answer while the app is in the foreground. */
export function startBillingEffects(runtime: Runtime): Subscription {
  const { billing, device } = runtime.services;
  const store = runtime.stores.entitlement;
  const transactionUpdates$ = fromEventPattern(billing.onChange, (_, unsubscribe) => unsubscribe());
  const entitlement$ = defer(billing.getEntitlement).pipe(
    // A purchase that completes during the read is newer than the read's result.
    takeUntil(observeStore(store, (state) => state).pipe(skip(1))),
    catchError(() => EMPTY),
  );

  return combineLatest([device.isActive$, device.isOnline$])
    .pipe(
      switchMap(([isActive, isOnline]) => {
        if (!isActive) return EMPTY;
        return merge(transactionUpdates$, observeExpiry(runtime)).pipe(
          startWith(null),
          switchMap(() => entitlement$),
          // Offline, StoreKit cannot see a renewal, so a missing entitlement proves nothing.
          filter((entitlement) => entitlement.isPro || isOnline),
        );
      }),
      filter((entitlement) => !shallow(entitlement, store.getState())),
    )
    .subscribe((entitlement) => store.setState(entitlement));
}
