import { filter, Subscription, switchMap } from "rxjs";
import { observeStore } from "./observeStore";
import type { Runtime } from "./runtime";
import type { StartupState } from "./shell/startupStore";
import { startEffects } from "./startEffects";

async function loadStoredData({ persistence }: Runtime): Promise<StartupState> {
  try {
    const entries = await persistence.hydrateStores();
    return entries.length > 0 ? { status: "unreadable", entries } : { status: "ready" };
  } catch {
    return { status: "storageFailed" };
  }
}

/**
 * Hydrates the stores and then starts the effects. It is independent of the UI, which iOS can
 * discard in the background and still wake the app to deliver an activity token.
 */
export function startApp(runtime: Runtime): Subscription {
  const { startup } = runtime.stores;
  const subscription = new Subscription();
  subscription.add(
    observeStore(startup, ({ status }) => status)
      .pipe(
        filter((status) => status === "loading"),
        switchMap(() => loadStoredData(runtime)),
      )
      .subscribe((state) => {
        if (state.status === "ready") subscription.add(startEffects(runtime));
        startup.setState(state, true);
      }),
  );
  return subscription;
}
