import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { buildQuote } from "@/dev/testing/buildQuote";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { renderWithRuntime } from "@/dev/testing/renderWithRuntime";
import * as rowText from "../rowText";
import { WatchlistRows } from "../WatchlistRows";

const BTC = "crypto:BTC";
const AAPL = "mkt:AAPL";

async function renderWatchlist(tickers, quotes) {
  const runtime = await createTestRuntime();
  for (const ticker of tickers) runtime.stores.watchlist.addTicker(ticker, 0);
  runtime.stores.quotes.applyQuotes(quotes);
  await renderWithRuntime(<WatchlistRows />, runtime);
  return runtime.stores;
}

const renderQuote = (tickerId, overrides = {}) =>
  renderWatchlist([getSampleTicker(tickerId)], [buildQuote(tickerId, overrides)]);

const performAction = (rowName, actionName) =>
  fireEvent(screen.getByRole("button", { name: rowName }), "accessibilityAction", {
    nativeEvent: { actionName },
  });

const getRow = (tickerId) => within(screen.getByTestId(`watchlist-row-${tickerId}`));

afterEach(() => jest.restoreAllMocks());

it("shows a tiny price in full", async () => {
  await renderQuote("crypto:SHIB", { price: 0.00001462, precision: 8 });
  expect(screen.getByText("$0.00001462")).toBeOnTheScreen();
});

it.each([
  [{ isMarketClosed: true }, "Closed"],
  [{ delayMin: 15 }, "Delayed"],
])("labels a quote with %j as %s", async (overrides, label) => {
  await renderQuote(AAPL, overrides);
  expect(screen.getByText(label)).toBeOnTheScreen();
});

it("shows a dash for a ticker that never had a price", async () => {
  await renderWatchlist([getSampleTicker(BTC)], []);
  expect(screen.getAllByText("—")).toHaveLength(2);
});

it("explains the dash of a ticker that never had a price", async () => {
  await renderWatchlist([getSampleTicker(BTC)], []);
  expect(getRow(BTC).getByText("Price unavailable")).toBeOnTheScreen();
});

it("labels a stale row with the time of its own price", async () => {
  await renderQuote(BTC, { stale: true });
  expect(getRow(BTC).getByText("Updated 12:00")).toBeOnTheScreen();
});

it("switches the change from percent to value on a tap", async () => {
  await renderQuote(BTC, { price: 115, changePct: 15, dayOpen: 100 });
  await fireEvent.press(screen.getByText("+15.00%"));
  expect(screen.getByText("+15.00")).toBeOnTheScreen();
});

it("reorders through a VoiceOver action", async () => {
  const { watchlist } = await renderWatchlist([BTC, AAPL].map(getSampleTicker), []);
  await performAction(/^AAPL, /, "moveUp");
  expect(watchlist.getState().items.map((item) => item.ticker.id)).toEqual([AAPL, BTC]);
});

it("deletes a ticker's alert rules only after a confirmation", async () => {
  const { alertRules } = await renderQuote(BTC);
  const rule = { id: "rule", tickerId: BTC, thresholdPct: 3, windowMin: 15, enabled: true };
  await act(() => alertRules.setState({ rules: [rule] }));

  await performAction(/^BTC, /, "remove");
  expect(alertRules.getState().rules).toEqual([rule]);
  await fireEvent.press(screen.getByRole("button", { name: "Remove" }));
  expect(alertRules.getState().rules).toEqual([]);
});

describe("with 200 tickers", () => {
  const tickers = Array.from({ length: 200 }, (_, index) => ({
    ...getSampleTicker(AAPL),
    id: `mkt:T${index}`,
  }));
  const quotes = tickers.map(({ id }) => buildQuote(AAPL, { tickerId: id }));

  // Each render of a row calls getRowText once.
  async function countRowRenders(change) {
    const stores = await renderWatchlist(tickers, quotes);
    const getRowText = jest.spyOn(rowText, "getRowText");
    await act(() => stores.quotes.applyQuotes([{ ...quotes[3], ...change }]));
    return getRowText.mock.calls.length;
  }

  it("renders one row for one changed price", async () => {
    expect(await countRowRenders({ price: 111 })).toBe(1);
  });

  it("renders no row for a heartbeat", async () => {
    expect(await countRowRenders({ updatedAt: quotes[3].updatedAt + 1000 })).toBe(0);
  });
});
