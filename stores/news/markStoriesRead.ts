import type { Story } from "@/core/news/buildStories";
import type { Runtime } from "@/stores/runtime";

/** Marks `unreadStories` as read and offers to undo that. */
export function markStoriesRead({ services, stores }: Runtime, unreadStories: Story[]): void {
  const keys = unreadStories.map((story) => story.key);
  stores.readStories.markRead(keys, services.clock.getNowMs());
  stores.toast.showToast({
    text: "Marked as read",
    tone: "success",
    action: { label: "Undo", onPress: () => stores.readStories.markUnread(keys) },
  });
}
