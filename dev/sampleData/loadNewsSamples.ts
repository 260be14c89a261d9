import { CUSTOM_OUTLETS } from "@/dev/server/feeds/fakeFeeds";
import type { Runtime } from "@/stores/runtime";

/** Adds one custom feed, from the server of the built-in ones. */
export function loadNewsSamples({ services, stores }: Runtime): void {
  const [{ id, title }] = CUSTOM_OUTLETS;
  const url = new URL(`${id}.xml`, services.builtInFeeds[0]?.url).href;
  stores.feeds.insertFeed({ id, title, url, builtIn: false, enabled: true });
}
