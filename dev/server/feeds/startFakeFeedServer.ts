import { createHash } from "node:crypto";
import Fastify from "fastify";
import { type Clock, MINUTE_MS } from "@/core/time/clock";
import { NON_FEED_PATH, OUTLETS, type OutletId } from "./fakeFeeds";
import { BREAKING_HEADLINES, HEADLINES } from "./headlines";
import { renderFeed, renderPage, type Story } from "./renderPages";

export interface FakeFeedServerOptions {
  clock: Clock;
  /** Defaults to an ephemeral port. The server listens on loopback only. */
  port?: number;
  /** Makes article links absolute, so that the phone and the relay see the same ones. */
  articleBaseUrl?: string;
}

export interface FakeFeedServer {
  url: string;
  /** Adds a story dated now, marked as its outlet marks breaking news. */
  publishBreakingItem(options?: { title?: string; outletId?: OutletId }): Story;
  /** A broken feed responds with status 503. */
  setFeedBroken(outletId: OutletId, isBroken: boolean): void;
  /** Repairs every feed, drops published items and dates the sample stories from now. */
  reset(): void;
  /** The status of each feed response since the last reset, oldest first. */
  getResponseStatuses(outletId: OutletId): number[];
  close(): Promise<void>;
}

function buildSampleStories(nowMs: number): Story[] {
  return OUTLETS.flatMap(({ id: outletId }) =>
    HEADLINES[outletId].map(([ageMin, title], index) => ({
      id: `${outletId}-${index}`,
      outletId,
      title,
      publishedAt: nowMs - ageMin * MINUTE_MS,
    })),
  );
}

/** Serves an RSS feed for each fictional outlet, and a page for each story. */
export async function startFakeFeedServer(options: FakeFeedServerOptions): Promise<FakeFeedServer> {
  const { clock, port = 0, articleBaseUrl } = options;
  const app = Fastify({ forceCloseConnections: true });
  const brokenOutletIds = new Set<OutletId>();
  let stories = buildSampleStories(clock.getNowMs());
  let responses: { outletId: OutletId; status: number }[] = [];
  let publishedCount = 0;

  for (const { id: outletId, title } of OUTLETS) {
    app.get(`/${outletId}.xml`, (request, reply) => {
      const outletStories = stories.filter((story) => story.outletId === outletId);
      const body = renderFeed(title, outletStories, articleBaseUrl);
      const etag = `"${createHash("sha256").update(body).digest("base64url")}"`;
      if (brokenOutletIds.has(outletId)) reply.code(503).send("Service Unavailable");
      else if (request.headers["if-none-match"] === etag) reply.code(304).send();
      else reply.header("etag", etag).type("application/rss+xml; charset=utf-8").send(body);
      responses.push({ outletId, status: reply.statusCode });
    });
  }

  app.get<{ Params: { storyId: string } }>("/articles/:storyId", (request, reply) => {
    const story = stories.find(({ id }) => id === request.params.storyId);
    const outlet = OUTLETS.find(({ id }) => id === story?.outletId);
    if (!story || !outlet) return reply.code(404).send("Not Found");
    return reply.type("text/html").send(renderPage(outlet.title, story.title));
  });

  app.get(NON_FEED_PATH, (_request, reply) =>
    reply.type("text/html").send(renderPage("Harbor Wire", "About us")),
  );

  return {
    url: await app.listen({ host: "127.0.0.1", port }),

    publishBreakingItem({ title, outletId = "harbor-bulletins" } = {}) {
      const headline = title ?? BREAKING_HEADLINES[publishedCount % BREAKING_HEADLINES.length];
      const prefix = outletId === "meridian-markets" ? "Breaking: " : "";
      publishedCount += 1;
      const story = {
        id: `breaking-${publishedCount}`,
        outletId,
        title: `${prefix}${headline}`,
        publishedAt: clock.getNowMs(),
      };
      stories.unshift(story);
      return story;
    },

    setFeedBroken(outletId, isBroken) {
      if (isBroken) brokenOutletIds.add(outletId);
      else brokenOutletIds.delete(outletId);
    },

    reset() {
      brokenOutletIds.clear();
      stories = buildSampleStories(clock.getNowMs());
      responses = [];
    },

    getResponseStatuses: (outletId) =>
      responses.filter((response) => response.outletId === outletId).map(({ status }) => status),

    close: () => app.close(),
  };
}
