import { MIN_REFRESH_INTERVAL_MS } from "@/core/news/feed";
import { GATEWAY_URL } from "./addresses";
import type { Preview } from "./preview";

export const FEEDS_URL = `${GATEWAY_URL}/feeds`;

export function getStory(preview: Preview, title: string | RegExp) {
  return preview.app.getByRole("link", { name: title }).filter({ visible: true });
}

export function getFeedRow(preview: Preview, title: string) {
  return preview.app.getByRole("listitem").filter({ hasText: title });
}

export function getArticleHeading(preview: Preview) {
  return preview.app.getByTitle("Article").contentFrame().getByRole("heading");
}

export function selectFilter(preview: Preview, name: "All" | "My tickers" | "Unread") {
  return preview.app.getByRole("checkbox", { name, exact: true }).click();
}

/** The sheet for adding a feed must be open. */
export async function submitFeedAddress(preview: Preview, address: string) {
  await preview.app.getByRole("textbox", { name: "Feed URL" }).fill(address);
  await preview.getButton("Add feed").click();
}

/** Leaves the app until every feed is due, and opens it again. */
export async function reopenWhenFeedsAreDue(preview: Preview) {
  await preview.showScreen("Home Screen");
  await preview.advanceClock(MIN_REFRESH_INTERVAL_MS);
  await preview.showScreen("Skerry");
}
