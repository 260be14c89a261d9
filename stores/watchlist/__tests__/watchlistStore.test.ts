import fc from "fast-check";
import { createMemoryStorage } from "@/dev/testing/createMemoryStorage";
import { createPersistence } from "@/stores/persistence/createPersistence";
import { createWatchlistStore, getIslandTickerIds } from "../watchlistStore";

function buildTicker(index) {
  const symbol = `T${index}`;
  return {
    id: `mkt:${symbol}`,
    symbol,
    name: symbol,
    kind: "stock",
    currency: "USD",
    source: "market",
  };
}

function createWatchlist(tickerCount) {
  const watchlist = createWatchlistStore(createPersistence(createMemoryStorage()));
  for (let index = 0; index < tickerCount; index++) watchlist.addTicker(buildTicker(index), 0);
  return watchlist;
}

const getSymbols = (watchlist) => watchlist.getState().items.map((item) => item.ticker.symbol);

it("refuses a duplicate ticker", () => {
  expect(createWatchlist(1).addTicker(buildTicker(0), 0)).toBe("duplicate");
});

it("refuses a 201st ticker", () => {
  expect(createWatchlist(200).addTicker(buildTicker(200), 0)).toBe("full");
});

it("puts new tickers on the island until it holds six", () => {
  expect(getIslandTickerIds(createWatchlist(8).getState().items)).toHaveLength(6);
});

it("refuses a seventh island ticker", () => {
  expect(createWatchlist(7).setOnIsland("mkt:T6", true)).toBe(false);
});

it("moves an item to another index", () => {
  const watchlist = createWatchlist(3);
  watchlist.moveItem(0, 2);
  expect(getSymbols(watchlist)).toEqual(["T1", "T2", "T0"]);
});

it("restores a removed item at its index", () => {
  const watchlist = createWatchlist(3);
  const item = watchlist.getState().items[1];
  watchlist.removeTicker(item.ticker.id);
  watchlist.restoreItem(item, 1);
  expect(getSymbols(watchlist)).toEqual(["T0", "T1", "T2"]);
});

it("satisfies its schema after any sequence of actions", () => {
  const actions = [
    (watchlist, index) => watchlist.addTicker(buildTicker(index), 0),
    (watchlist, index) => watchlist.removeTicker(buildTicker(index).id),
    (watchlist, index) => watchlist.setOnIsland(buildTicker(index).id, true),
    (watchlist, index) => watchlist.setOnIsland(buildTicker(index).id, false),
    (watchlist, index) => watchlist.moveItem(index, 0),
    (watchlist, index) =>
      watchlist.restoreItem({ ticker: buildTicker(index), onIsland: true, addedAt: 0 }, 0),
  ];
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.constantFrom(...actions), fc.nat(11))), (steps) => {
      const watchlist = createWatchlist(8);
      for (const [applyAction, index] of steps) applyAction(watchlist, index);
      expect(watchlist.definition.schema.safeParse(watchlist.getState()).success).toBe(true);
    }),
    { seed: 1 },
  );
});
