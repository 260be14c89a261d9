import { type Feed, isFeedDue } from "@/core/news/feed";
import { getFeedErrorReason } from "@/core/news/feedError";
import { fetchFeed } from "@/core/news/fetchFeed";
import type { Runtime } from "@/stores/runtime";

export type RefreshOutcome = "refreshed" | "upToDate" | "offline" | "failed";

export interface RefreshOptions {
  /** Requests a feed whose last request failed, however recent that was. */
  shouldRetryFailedFeeds?: boolean;
}

async function loadFeed({ services, stores }: Runtime, { id, url }: Feed): Promise<void> {
  // The feed can be removed, or all data reset, while the request is pending.
  const isListed = (): boolean => stores.feeds.getState().feeds.some((feed) => feed.id === id);
  try {
    const { items } = await fetchFeed(url);
    if (isListed()) stores.news.recordItems(id, items, services.clock.getNowMs());
  } catch (error) {
    // A lost connection is not the feed's failure, and must not delay the refresh on reconnection.
    if (!isListed() || !stores.quotes.getState().isOnline) return;
    stores.news.recordError(id, getFeedErrorReason(error), services.clock.getNowMs());
  }
}

/** Prunes old items and fetches the enabled feeds that are due. A feed's failure goes into its status. */
export async function refreshFeeds(
  runtime: Runtime,
  { shouldRetryFailedFeeds = false }: RefreshOptions = {},
): Promise<RefreshOutcome> {
  const { services, stores } = runtime;
  const nowMs = services.clock.getNowMs();
  stores.feeds.syncBuiltInFeeds(services.builtInFeeds);
  const { feeds } = stores.feeds.getState();
  stores.news.pruneItems(
    feeds.map((feed) => feed.id),
    nowMs,
  );
  if (!stores.quotes.getState().isOnline) return "offline";

  const hasFailed = ({ id }: Feed): boolean =>
    Boolean(stores.news.getState().statusByFeedId[id]?.error);
  const isDue = (feed: Feed): boolean =>
    isFeedDue(stores.news.getState().statusByFeedId[feed.id], nowMs) ||
    (shouldRetryFailedFeeds && hasFailed(feed));
  const enabledFeeds = feeds.filter((feed) => feed.enabled);
  const dueFeeds = enabledFeeds.filter(isDue);
  await Promise.all(
    dueFeeds.map((feed) =>
      stores.feedRequests.shareRequest(feed.id, () => loadFeed(runtime, feed)),
    ),
  );

  if (!stores.quotes.getState().isOnline) return "offline";
  if (dueFeeds.some((feed) => !hasFailed(feed))) return "refreshed";
  // While any feed works, the failure of another is reported on its row only.
  return dueFeeds.length > 0 && enabledFeeds.every(hasFailed) ? "failed" : "upToDate";
}
