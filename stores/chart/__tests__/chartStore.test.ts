import { createChartStore, getCandleEntry, MAX_CACHED_SERIES } from "../chartStore";

test("evicts the least recently updated series", () => {
  const store = createChartStore();
  const getId = (index) => ({ tickerId: `mkt:T${index}`, interval: "5m" });
  const indices = [...Array(MAX_CACHED_SERIES).keys(), 0, MAX_CACHED_SERIES];
  for (const index of indices) store.updateEntry(getId(index), { status: "loaded" });

  const statuses = [0, 1, 2].map((index) => getCandleEntry(store.getState(), getId(index)).status);
  expect(statuses).toEqual(["loaded", "loading", "loaded"]);
});
