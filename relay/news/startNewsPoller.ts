import type { BuiltInFeed } from "@/core/news/builtInFeeds";
import { fetchFeed } from "@/core/news/fetchFeed";
import { isBreakingItem, removeBreakingPrefix } from "@/core/news/isBreakingItem";
import { hasLink } from "@/core/news/parseFeedDocument";
import { createDeadline, EXPIRED_DEADLINE, isDue } from "@/core/prices/deadline";
import { MINUTE_MS } from "@/core/time/clock";
import { publishHeadline } from "@/relay/news/publishHeadline";
import type { RelayContext } from "@/relay/runtime/relayContext";
import { type Loop, startLoop } from "@/relay/runtime/startLoop";

const INTERVAL_MS = 500;
const POLL_INTERVAL_MS = MINUTE_MS;

interface PreviousPoll {
  conditionalHeaders: Record<string, string>;
  breakingIds: Set<string>;
}

/** Polls `feed` and publishes its newest breaking item that the previous poll did not have. */
export function startNewsPoller(context: RelayContext, feed: BuiltInFeed): Loop {
  const { clock, counters } = context;
  let previous: PreviousPoll | undefined;
  let nextPoll = EXPIRED_DEADLINE;

  async function pollFeed(signal: AbortSignal): Promise<void> {
    const conditionalHeaders = previous?.conditionalHeaders;
    const document = await fetchFeed(feed.url, { conditionalHeaders, signal }).catch(() => {
      counters.increment(`news.failedPolls.${feed.id}`);
      return null;
    });
    if (!document) return;

    const breakingItems = document.items
      .filter(hasLink)
      .filter((item) => isBreakingItem(item, feed, clock.getNowMs()))
      .sort((a, b) => (b.publishedAt ?? 0) - (a.publishedAt ?? 0));
    // The first poll only records ids, so that a restart replays nothing.
    const item = breakingItems.find(({ id }) => previous && !previous.breakingIds.has(id));
    if (item) {
      const title = removeBreakingPrefix(item.title);
      await publishHeadline(context, feed.id, { title, source: feed.title, link: item.link });
      counters.increment("news.published");
    }
    previous = {
      conditionalHeaders: document.conditionalHeaders,
      breakingIds: new Set(breakingItems.map(({ id }) => id)),
    };
  }

  return startLoop({
    name: `news ${feed.id}`,
    intervalMs: INTERVAL_MS,
    logger: context.logger,
    async runIteration(signal) {
      if (!isDue(nextPoll, clock.getNowMs())) return false;
      nextPoll = createDeadline(clock.getNowMs(), POLL_INTERVAL_MS);
      await pollFeed(signal);
      return false;
    },
  });
}
