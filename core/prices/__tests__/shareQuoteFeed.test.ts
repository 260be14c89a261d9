import { shareQuoteFeed } from "../shareQuoteFeed";
import { buildSourceQuote } from "./priceTestSupport";

function createSharedFeed() {
  const feed = { setTickerIds: jest.fn() };
  const subscribeToQuotes = shareQuoteFeed((onQuotes) => Object.assign(feed, { onQuotes }));
  return { feed, subscribeToQuotes };
}

test("gives the feed the union of all subscriptions", async () => {
  const { feed, subscribeToQuotes } = createSharedFeed();
  subscribeToQuotes(["mkt:A", "mkt:B"]).subscribe();
  subscribeToQuotes(["mkt:B", "mkt:C"]).subscribe();
  await Promise.resolve();
  expect(feed.setTickerIds.mock.calls).toEqual([[["mkt:A", "mkt:B", "mkt:C"]]]);
});

test("does not empty the feed when one subscription replaces another", async () => {
  const { feed, subscribeToQuotes } = createSharedFeed();
  const subscription = subscribeToQuotes(["mkt:A"]).subscribe();
  await Promise.resolve();
  subscription.unsubscribe();
  subscribeToQuotes(["mkt:A", "mkt:B"]).subscribe();
  await Promise.resolve();
  expect(feed.setTickerIds.mock.calls).toEqual([[["mkt:A"]], [["mkt:A", "mkt:B"]]]);
});

test("gives a subscriber only its own tickers", () => {
  const { feed, subscribeToQuotes } = createSharedFeed();
  const listener = jest.fn();
  subscribeToQuotes(["mkt:AAPL"]).subscribe(listener);
  feed.onQuotes([buildSourceQuote(), buildSourceQuote({ tickerId: "mkt:B" })]);
  expect(listener.mock.calls).toEqual([[[buildSourceQuote()]]]);
});

test("replays the latest quote to a later subscriber", () => {
  const { feed, subscribeToQuotes } = createSharedFeed();
  subscribeToQuotes(["mkt:AAPL"]).subscribe();
  feed.onQuotes([buildSourceQuote()]);
  const listener = jest.fn();
  subscribeToQuotes(["mkt:AAPL"]).subscribe(listener);
  expect(listener).toHaveBeenCalledWith([buildSourceQuote()]);
});
