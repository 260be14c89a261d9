import { splitLots } from "@/core/portfolio/splitLots";
import { buildHolding } from "@/dev/sampleData/buildHolding";
import { buildQuote } from "@/dev/testing/buildQuote";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { addHolding, deleteLots, recordSplit } from "../lotActions";

const HOLDING = buildHolding("mkt:AAPL", ["10", "90"], ["0.123456789012345678", "1"]);

let runtime;
const getHoldings = () => runtime.stores.holdings.getState().holdings;
const pressUndo = () => runtime.stores.toast.getState().message.action.onPress();

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.stores.holdings.addLots([HOLDING]);
});

test("keeps every digit across a relaunch", async () => {
  await runtime.persistence.flushWrites();
  runtime = await createTestRuntime({}, runtime.phone);
  expect(getHoldings()).toEqual([HOLDING]);
});

test("stores the quote's currency with a ticker that came from a search", () => {
  runtime.stores.quotes.applyQuotes([buildQuote("mkt:VOD.L")]);
  const ticker = { ...buildHolding("mkt:VOD.L").ticker, currency: null };
  addHolding(runtime, ticker, { quantity: "1", costPerUnit: "1" });
  expect(getHoldings()[1].ticker.currency).toBe("GBP");
});

test("removes a holding with its last lot", () => {
  deleteLots(runtime, HOLDING);
  expect(getHoldings()).toEqual([]);
});

test("undoes a deletion", () => {
  deleteLots(runtime, HOLDING);
  pressUndo();
  expect(getHoldings()).toEqual([HOLDING]);
});

test("undoes a split exactly", () => {
  recordSplit(runtime, HOLDING, splitLots(HOLDING.lots, { newCount: "1", oldCount: "3" }));
  pressUndo();
  expect(getHoldings()).toEqual([HOLDING]);
});
