import { type FeedErrorReason, getFeedErrorReason } from "@/core/news/feedError";
import { fetchFeed } from "@/core/news/fetchFeed";
import { parseFeedAddress } from "@/core/news/parseFeedAddress";
import type { Runtime } from "@/stores/runtime";
import type { AddFeedConflict } from "./feedsStore";

export type AddFeedFailure = "invalidUrl" | "offline" | AddFeedConflict | FeedErrorReason;
export type AddFeedOutcome = "added" | AddFeedFailure;

async function addFeedAtUrl(
  { services, stores }: Runtime,
  url: string,
  signal?: AbortSignal,
): Promise<AddFeedOutcome> {
  const conflict = stores.feeds.findConflict(url);
  if (conflict) return conflict;
  if (!stores.quotes.getState().isOnline) return "offline";
  try {
    const { title, items } = await fetchFeed(url, { signal });
    const id = services.device.createUuid();
    const outcome = stores.feeds.insertFeed({ id, title, url, builtIn: false, enabled: true });
    if (outcome === "added") stores.news.recordItems(id, items, services.clock.getNowMs());
    return outcome;
  } catch (error) {
    return getFeedErrorReason(error);
  }
}

/** Fetches the feed at `address`, as the user typed it, and saves it only if it parses. */
export async function addCustomFeed(
  runtime: Runtime,
  address: string,
  signal?: AbortSignal,
): Promise<AddFeedOutcome> {
  let outcome: AddFeedOutcome = "invalidUrl";
  for (const url of parseFeedAddress(address)) {
    outcome = await addFeedAtUrl(runtime, url, signal);
    if (outcome !== "unreachable") break;
  }
  return outcome;
}
