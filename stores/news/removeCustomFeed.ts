import type { Feed } from "@/core/news/feed";
import type { Runtime } from "@/stores/runtime";

/** Removes `feed` and offers to put it back. */
export function removeCustomFeed({ stores }: Runtime, feed: Feed): void {
  const index = stores.feeds.getState().feeds.findIndex(({ id }) => id === feed.id);
  stores.feeds.removeFeed(feed.id);
  stores.toast.showToast({
    text: "Feed removed",
    action: { label: "Undo", onPress: () => stores.feeds.insertFeed(feed, index) },
  });
}
