import type { Persistence } from "@/stores/persistence/createPersistence";
import { createFeedRequestsStore, type FeedRequestsStore } from "./feedRequestsStore";
import { createFeedsStore, type FeedsStore } from "./feedsStore";
import { createNewsStore, type NewsStore } from "./newsStore";
import { createReadStoriesStore, type ReadStoriesStore } from "./readStoriesStore";

export interface NewsStores {
  feeds: FeedsStore;
  feedRequests: FeedRequestsStore;
  news: NewsStore;
  readStories: ReadStoriesStore;
}

export function createNewsStores(persistence: Persistence): NewsStores {
  return {
    feeds: createFeedsStore(persistence),
    feedRequests: createFeedRequestsStore(),
    news: createNewsStore(persistence),
    readStories: createReadStoriesStore(persistence),
  };
}
