export interface BuiltInFeed {
  /** Sent to the relay in `newsFeedIds`, so it must never change. */
  id: string;
  title: string;
  url: string;
  /** How the feed marks breaking news: by carrying nothing else, or by a "Breaking:" prefix. */
  breakingSignal?: "feed" | "titlePrefix";
}

export const BUILT_IN_FEEDS: BuiltInFeed[] = [
  { id: "cnbc", title: "CNBC", url: "https://www.cnbc.com/id/100003114/device/rss/rss.html" },
  {
    id: "marketwatch",
    title: "MarketWatch",
    url: "https://feeds.content.dowjones.io/public/rss/mw_topstories",
  },
  {
    id: "marketwatch-bulletins",
    title: "MarketWatch Bulletins",
    url: "https://feeds.content.dowjones.io/public/rss/mw_bulletins",
    breakingSignal: "feed",
  },
  {
    id: "fxstreet",
    title: "FXStreet",
    url: "https://www.fxstreet.com/rss/news",
    breakingSignal: "titlePrefix",
  },
  { id: "coindesk", title: "CoinDesk", url: "https://www.coindesk.com/arc/outboundfeeds/rss/" },
  { id: "cointelegraph", title: "Cointelegraph", url: "https://cointelegraph.com/rss" },
  { id: "the-block", title: "The Block", url: "https://www.theblock.co/rss.xml" },
];
