import type { BuiltInFeed } from "@/core/news/builtInFeeds";

/** Fictional outlets that stand in for the built-in feeds. */
export const BUILT_IN_OUTLETS = [
  { id: "harbor-wire", title: "Harbor Wire" },
  { id: "harbor-bulletins", title: "Harbor Bulletins", breakingSignal: "feed" },
  { id: "meridian-markets", title: "Meridian Markets", breakingSignal: "titlePrefix" },
  { id: "block-ledger", title: "Block Ledger" },
  { id: "closing-tape", title: "Closing Tape" },
] as const;

/** Outlets to add by URL. Every story of the second is a month old. */
export const CUSTOM_OUTLETS = [
  { id: "patient-investor", title: "The Patient Investor" },
  { id: "quarterly-letter", title: "Quarterly Letter" },
] as const;

export const OUTLETS = [...BUILT_IN_OUTLETS, ...CUSTOM_OUTLETS];

export type OutletId = (typeof OUTLETS)[number]["id"];

/** An HTML page that is not a feed. */
export const NON_FEED_PATH = "/about.html";

export function getFakeFeedUrl(baseUrl: string, outletId: OutletId): string {
  return `${baseUrl}/${outletId}.xml`;
}

/** Returns the built-in feeds for development, as served from `baseUrl`. */
export function getFakeFeeds(baseUrl: string): BuiltInFeed[] {
  return BUILT_IN_OUTLETS.map((outlet) => ({ ...outlet, url: getFakeFeedUrl(baseUrl, outlet.id) }));
}
