import { renderFeed } from "@/dev/server/feeds/renderPages";

export interface FeedStub {
  /** The URLs requested so far, in order. */
  requestedUrls: string[];
  /** Serves an RSS feed at `url` with one story for each title. */
  setFeed(url: string, stories: { title: string; publishedAt: number }[]): void;
  setPage(url: string, html: string): void;
  /** Requests for `url` fail as if its server were unreachable. */
  removeUrl(url: string): void;
}

/** Replaces `fetch` until the Jest mocks are restored. A URL that was not set is unreachable. */
export function stubFeedRequests(): FeedStub {
  const bodiesByUrl = new Map<string, string>();
  const requestedUrls: string[] = [];
  jest.spyOn(globalThis, "fetch").mockImplementation(async (url) => {
    requestedUrls.push(String(url));
    const body = bodiesByUrl.get(String(url));
    if (body === undefined) throw new TypeError(`no response is set for url ${url}`);
    return new Response(body);
  });

  return {
    requestedUrls,
    setFeed(url, stories) {
      const { hostname } = new URL(url);
      const feedStories = stories.map((story) => ({
        ...story,
        id: story.title,
        outletId: hostname,
      }));
      bodiesByUrl.set(url, renderFeed(hostname, feedStories));
    },
    setPage: (url, html) => bodiesByUrl.set(url, html),
    removeUrl: (url) => bodiesByUrl.delete(url),
  };
}
