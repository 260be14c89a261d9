import PQueue from "p-queue";
import { createStore, type StoreApi } from "zustand/vanilla";

// The timeout of a request starts when it is sent, so many at once would expire on a slow link.
const MAX_CONCURRENT_REQUESTS = 8;

export interface FeedRequestsStore extends StoreApi<{ pendingFeedIds: string[] }> {
  /** Queues `sendRequest`, unless a request for `feedId` is pending, whose result it then shares. */
  shareRequest(feedId: string, sendRequest: () => Promise<void>): Promise<void>;
}

export function createFeedRequestsStore(): FeedRequestsStore {
  const store = createStore(() => ({ pendingFeedIds: [] as string[] }));
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  const requestsByFeedId = new Map<string, Promise<void>>();
  const publishFeedIds = (): void =>
    store.setState({ pendingFeedIds: [...requestsByFeedId.keys()] });

  return {
    ...store,
    shareRequest(feedId, sendRequest) {
      const pendingRequest = requestsByFeedId.get(feedId);
      if (pendingRequest) return pendingRequest;
      const request = queue.add(sendRequest).finally(() => {
        requestsByFeedId.delete(feedId);
        publishFeedIds();
      });
      requestsByFeedId.set(feedId, request);
      publishFeedIds();
      return request;
    },
  };
}
