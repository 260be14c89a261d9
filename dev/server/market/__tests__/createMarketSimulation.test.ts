import fc from "fast-check";
import { createManualClock, NOW_MS } from "@/core/prices/__tests__/priceTestSupport";
import { tickerIdSchema } from "@/core/prices/ticker";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/core/time/clock";
import { createMarketSimulation } from "../createMarketSimulation";

const anyTimeMs = fc.integer({ min: NOW_MS, max: NOW_MS + 30 * DAY_MS });

function createMarket(options = {}, startMs = NOW_MS) {
  const clock = createManualClock(startMs);
  return { clock, market: createMarketSimulation({ clock, ...options }) };
}

test("has distinct, valid ticker ids, including synthetic ones", () => {
  const { instruments } = createMarket({ syntheticTickerCount: 500 }).market;
  const tickerIds = instruments.map(({ tickerId }) => tickerIdSchema.parse(tickerId));
  expect(new Set(tickerIds).size).toBe(createMarket().market.instruments.length + 500);
});

test("gives the same price for the same seed and time", () => {
  const [first, second] = [createMarket(), createMarket()];
  expect(first.market.getPrice("crypto:BTC")).toBe(second.market.getPrice("crypto:BTC"));
});

test("closes only VOD.L, whenever it starts", () => {
  fc.assert(
    fc.property(anyTimeMs, (startMs) => {
      const { market } = createMarket({}, startMs);
      const closed = market.instruments.filter(({ tickerId }) => !market.isMarketOpen(tickerId));
      expect(closed).toMatchObject([{ tickerId: "mkt:VOD.L" }]);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test("moves less than 0.2% in 5 minutes when calm", () => {
  const { market } = createMarket({ isCalm: true });
  fc.assert(
    fc.property(anyTimeMs, (timeMs) => {
      const earlierPrice = market.getPrice("crypto:SOL", timeMs - 5 * MINUTE_MS);
      expect(Math.abs(market.getPrice("crypto:SOL", timeMs) / earlierPrice - 1)).toBeLessThan(
        0.002,
      );
    }),
    { seed: 1 },
  );
});

test("has stock bars only during the session of an earlier day", () => {
  const startMs = Date.parse("2027-01-11T00:00:00Z");
  const window = { intervalMs: HOUR_MS, startMs, endMs: startMs + DAY_MS };
  const candles = createMarket().market.getCandles("mkt:AAPL", window);
  expect(candles.map(({ time }) => (time - startMs) / HOUR_MS)).toEqual([
    14.5, 15.5, 16.5, 17.5, 18.5, 19.5, 20.5,
  ]);
});

test("movePrice steps the price and leaves its history", () => {
  const { market } = createMarket();
  const price = market.getPrice("crypto:BTC");
  const earlierPrice = market.getPrice("crypto:BTC", NOW_MS - 1);
  market.movePrice("crypto:BTC", 10);
  expect(market.getPrice("crypto:BTC")).toBeCloseTo(price * 1.1, 1);
  expect(market.getPrice("crypto:BTC", NOW_MS - 1)).toBe(earlierPrice);
});

test("setPrice holds the price", () => {
  const { market, clock } = createMarket();
  market.setPrice("mkt:AAPL", 110);
  clock.advance(HOUR_MS);
  expect(market.getPrice("mkt:AAPL")).toBe(110);
});

test("setMarketOpen(false) freezes the price", () => {
  const { market, clock } = createMarket();
  market.setMarketOpen("mkt:AAPL", false);
  const price = market.getPrice("mkt:AAPL");
  clock.advance(HOUR_MS);
  expect(market.getPrice("mkt:AAPL")).toBe(price);
});

test("reset undoes setPrice", () => {
  const { market } = createMarket();
  const price = market.getPrice("mkt:AAPL");
  market.setPrice("mkt:AAPL", 1);
  market.reset();
  expect(market.getPrice("mkt:AAPL")).toBe(price);
});
