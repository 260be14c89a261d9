import { DAY_MS, HOUR_MS } from "../time/clock";
import type { BuiltInFeed } from "./builtInFeeds";
import type { Feed } from "./feed";
import { hasBreakingSignal, removeBreakingPrefix } from "./isBreakingItem";
import { type NewsItem, sortNewestFirst } from "./newsItem";
import { getUrlKey } from "./webUrl";

/** A news item prepared for display. It stands for every copy of the same story. */
export interface Story {
  /** The `getUrlKey` of the link. Unique among stories. */
  key: string;
  feedId: string;
  /** The title of the feed. */
  source: string;
  title: string;
  link: string;
  publishedAt: number;
  isMarkedBreaking: boolean;
}

/** A story that its feed marked as breaking is labelled so for an hour. */
export function isStoryBreaking(story: Story, nowMs: number): boolean {
  return story.isMarkedBreaking && nowMs - story.publishedAt <= HOUR_MS;
}

function getTitleKey(title: string): string {
  return title.toLowerCase().replace(/['"‘’“”.,:!?]/g, "");
}

/** One outlet may reuse a headline, so only another outlet's recent use of it is a copy. */
function isSyndicatedCopy(story: Story, sameTitleStory: Story | undefined): boolean {
  if (!sameTitleStory || sameTitleStory.feedId === story.feedId) return false;
  return story.publishedAt - sameTitleStory.publishedAt <= DAY_MS;
}

/** Returns the stories of the enabled feeds, newest first, with the earliest copy of each. */
export function buildStories(
  items: NewsItem[],
  feeds: Feed[],
  builtInFeeds: BuiltInFeed[],
): Story[] {
  const sourceById = new Map(
    feeds.filter((feed) => feed.enabled).map(({ id, title }) => [id, title]),
  );
  const signalById = new Map(builtInFeeds.map(({ id, breakingSignal }) => [id, breakingSignal]));
  const storiesByKey = new Map<string, Story>();
  const storiesByTitleKey = new Map<string, Story>();

  for (const { feedId, title, link, publishedAt } of sortNewestFirst(items).reverse()) {
    const source = sourceById.get(feedId);
    if (source === undefined) continue;
    const isMarkedBreaking = hasBreakingSignal(title, signalById.get(feedId));
    const story = {
      key: getUrlKey(link),
      feedId,
      source,
      title: isMarkedBreaking ? removeBreakingPrefix(title) : title,
      link,
      publishedAt,
      isMarkedBreaking,
    };
    const titleKey = getTitleKey(story.title);
    if (storiesByKey.has(story.key) || isSyndicatedCopy(story, storiesByTitleKey.get(titleKey)))
      continue;
    storiesByKey.set(story.key, story);
    storiesByTitleKey.set(titleKey, story);
  }
  return [...storiesByKey.values()].reverse();
}
