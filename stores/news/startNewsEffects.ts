import { asapScheduler, combineLatest, debounceTime, filter, type Subscription } from "rxjs";
import { observeStore } from "@/stores/observeStore";
import type { Runtime } from "@/stores/runtime";
import { refreshFeeds } from "./refreshFeeds";

/** Refreshes the feeds when the app opens, when it reconnects and when the list of feeds changes. */
export function startNewsEffects(runtime: Runtime): Subscription {
  const { services, stores } = runtime;
  const isOnline$ = observeStore(stores.quotes, (state) => state.isOnline);
  const feeds$ = observeStore(stores.feeds, (state) => state.feeds);
  return combineLatest([services.device.isActive$, isOnline$, feeds$])
    .pipe(
      // A reset or a new feed changes several stores in a row; the refresh must see all of them.
      debounceTime(0, asapScheduler),
      filter(([isActive]) => isActive),
    )
    .subscribe(() => refreshFeeds(runtime));
}
