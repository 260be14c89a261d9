import { buildQuote } from "@/dev/testing/buildQuote";
import { getOutage } from "../getOutage";

const TICKER_IDS = ["crypto:BTC", "mkt:AAPL", "mkt:NVDA"];

function buildState(staleIds, overrides = {}) {
  const entries = TICKER_IDS.map((id, index) => [
    id,
    buildQuote(id, { stale: staleIds.includes(id), updatedAt: index }),
  ]);
  return {
    quotesById: Object.fromEntries(entries),
    isOnline: true,
    connectingTickerIds: [],
    ...overrides,
  };
}

it("returns null while every price is live", () => {
  expect(getOutage(TICKER_IDS, buildState([]))).toBeNull();
});

it("returns null for cached prices while the app is connecting", () => {
  expect(
    getOutage(TICKER_IDS, buildState(TICKER_IDS, { connectingTickerIds: TICKER_IDS })),
  ).toBeNull();
});

it("reports the newest price time when the phone is offline", () => {
  expect(getOutage(TICKER_IDS, buildState([], { isOnline: false }))).toEqual({
    scope: "offline",
    updatedAt: 2,
  });
});

it.each([
  [TICKER_IDS, "all"],
  [["mkt:AAPL", "mkt:NVDA"], "market"],
  [["mkt:AAPL"], "some"],
])("gives stale tickers %j the scope %s", (staleIds, scope) => {
  expect(getOutage(TICKER_IDS, buildState(staleIds)).scope).toBe(scope);
});

it("reports a source that never delivered a price", () => {
  const quotesById = { "crypto:BTC": buildQuote("crypto:BTC") };
  expect(getOutage(TICKER_IDS, buildState([], { quotesById }))).toEqual({
    scope: "market",
    updatedAt: null,
  });
});
