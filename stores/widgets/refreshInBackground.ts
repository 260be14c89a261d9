import { firstValueFrom, race, timer } from "rxjs";
import { SECOND_MS } from "@/core/time/clock";
import { refreshFeeds } from "@/stores/news/refreshFeeds";
import { refreshQuotes } from "@/stores/quotes/refreshQuotes";
import type { Runtime } from "@/stores/runtime";
import { writeWidgetSnapshot } from "./writeWidgetSnapshot";

/** iOS can end a background task after about 30 s, so slow feeds must not hold back the prices. */
export const REFRESH_TIMEOUT_MS = 20 * SECOND_MS;

/** Fetches quotes and news and updates the widgets. It needs no UI and no running effect. */
export async function refreshInBackground(runtime: Runtime): Promise<void> {
  const unreadableEntries = await runtime.persistence.hydrateStores();
  // A snapshot of partly loaded stores would blank the widgets.
  if (unreadableEntries.length > 0) return;

  const tickerIds = runtime.stores.watchlist.getState().items.map((item) => item.ticker.id);
  const requests = Promise.allSettled([refreshQuotes(runtime, tickerIds), refreshFeeds(runtime)]);
  await firstValueFrom(race(requests, timer(REFRESH_TIMEOUT_MS)));
  writeWidgetSnapshot(runtime);
  await runtime.persistence.flushWrites();
}
