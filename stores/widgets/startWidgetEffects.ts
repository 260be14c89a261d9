import {
  auditTime,
  debounceTime,
  merge,
  type Observable,
  of,
  type Subscription,
  skip,
  skipWhile,
  switchMap,
} from "rxjs";
import { MINUTE_MS } from "@/core/time/clock";
import { observeStore } from "@/stores/observeStore";
import type { Runtime } from "@/stores/runtime";
import { writeWidgetSnapshot } from "./writeWidgetSnapshot";

/** Widgets are out of sight while the app is in front, so these writes only guard against a crash. */
export const WRITE_INTERVAL_MS = MINUTE_MS;

/** Emits once at first, promptly after the user's edits, and at a limited rate for fetched data. */
function observeChanges({ stores }: Runtime): Observable<unknown> {
  const edits$ = merge(
    observeStore(stores.watchlist, ({ items }) => items.map((item) => item.ticker)),
    observeStore(stores.preferences, (state) => state.colorTheme),
    observeStore(stores.feeds, (state) => state.feeds),
  );
  const fetchedData$ = merge(
    observeStore(stores.quotes, (state) => state.quotesById).pipe(skip(1)),
    observeStore(stores.news, (state) => state.items).pipe(skip(1)),
  );
  // A reset or a restore changes several stores in one task, and the debounce waits for them all.
  return merge(edits$.pipe(debounceTime(0)), fetchedData$.pipe(auditTime(WRITE_INTERVAL_MS)));
}

/** Keeps the widgets current in the foreground, and writes once more on leaving it. */
export function startWidgetEffects(runtime: Runtime): Subscription {
  return runtime.services.device.isActive$
    .pipe(
      // A background launch is left to refreshInBackground, because iOS rations reloads there.
      skipWhile((isActive) => !isActive),
      switchMap((isActive) => (isActive ? observeChanges(runtime) : of(null))),
    )
    .subscribe(() => writeWidgetSnapshot(runtime));
}
