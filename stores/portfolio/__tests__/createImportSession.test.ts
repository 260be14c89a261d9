import { formatHoldingsCsv } from "@/core/portfolio/formatHoldingsCsv";
import { splitLots } from "@/core/portfolio/splitLots";
import { buildHolding } from "@/dev/sampleData/buildHolding";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { createImportSession } from "../createImportSession";

const HEADER = "symbol,quantity,cost,date\n";

let runtime;
beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openFile(text, file = {}) {
  const pickedFile = { name: "a.csv", sizeBytes: text.length, readText: async () => text, ...file };
  runtime.services.files = { pickFile: async () => pickedFile };
  const session = createImportSession(runtime);
  await session.chooseFile();
  return session;
}

const importFile = async (text) => (await openFile(text)).savePlan();

const listLots = () =>
  runtime.stores.holdings
    .getState()
    .holdings.flatMap(({ ticker, lots }) =>
      lots.map((lot) => `${ticker.id} ${lot.quantity} at ${lot.costPerUnit}`),
    );

test("stores nothing before the plan is saved", async () => {
  const session = await openFile(`${HEADER}AAPL,2,100`);
  expect(session.getState().plan.additions).toHaveLength(1);
  expect(listLots()).toEqual([]);
});

test("keeps two identical lots of one file", async () => {
  await importFile(`${HEADER}AAPL,2,100\nAAPL,2,100`);
  expect(listLots()).toEqual(["mkt:AAPL 2 at 100", "mkt:AAPL 2 at 100"]);
});

test("adds nothing when a file is imported again", async () => {
  const text = `${HEADER}AAPL,2,100\nAAPL,2,100`;
  await importFile(text);
  expect((await openFile(text)).getState().plan).toMatchObject({
    additions: [],
    duplicateCount: 2,
  });
});

test("adds only the identical lots beyond those held", async () => {
  await importFile(`${HEADER}AAPL,2,100`);
  await importFile(`${HEADER}AAPL,2.0,100.00\nAAPL,2,100`);
  expect(listLots()).toHaveLength(2);
});

test("recognizes an imported lot after a split", async () => {
  await importFile(`${HEADER}AAPL,2,100`);
  const [{ lots }] = runtime.stores.holdings.getState().holdings;
  runtime.stores.holdings.replaceLots(
    "mkt:AAPL",
    splitLots(lots, { newCount: "4", oldCount: "1" }),
  );
  await importFile(`${HEADER}AAPL,2,100`);
  expect(listLots()).toEqual(["mkt:AAPL 8 at 25"]);
});

test("recognizes an export that was made between two splits", async () => {
  const split = { newCount: "2", oldCount: "1" };
  const holding = buildHolding("mkt:AAPL", ["2", "100"]);
  const lots = splitLots(holding.lots, split);
  runtime.stores.holdings.addLots([{ ...holding, lots: splitLots(lots, split) }]);
  await importFile(formatHoldingsCsv([{ ...holding, lots }], ","));
  expect(listLots()).toEqual(["mkt:AAPL 8 at 25"]);
});

test("refuses to save while a question is open", async () => {
  expect(await importFile(`${HEADER}AAPL,2,100\nLTC,1,80`)).toBe(false);
  expect(listLots()).toEqual([]);
});

test.each([
  ["LTC,1,80", { "source:LTC": "crypto" }, "crypto:LTC 1 at 80"],
  ["LTC,1,80", { "source:LTC": "market" }, "mkt:LTC 1 at 80"],
  ["VOD.L,1,76", { "unit:mkt:VOD.L": "minor" }, "mkt:VOD.L 1 at 0.76"],
  ["VOD.L,1,76", { "unit:mkt:VOD.L": "major" }, "mkt:VOD.L 1 at 76"],
  ["AAPL,1,5,01/02/2024", { dateOrder: "dmy" }, "mkt:AAPL 1 at 5"],
])("asks about %s and applies %j", async (line, answers, expected) => {
  const session = await openFile(HEADER + line);
  expect(session.getState().plan.questions.map(({ id }) => id)).toEqual(Object.keys(answers));
  await session.answerQuestions(answers);
  session.savePlan();
  expect(listLots()).toEqual([expected]);
});

test.each([
  ["BTC-USD,1,5", "crypto:BTC 1 at 5"],
  ["BRK.B,1,5", "mkt:BRK-B 1 at 5"],
  ["VOD.L,1,£0.76", "mkt:VOD.L 1 at 0.76"],
])("imports %s without a question", async (line, expected) => {
  await importFile(HEADER + line);
  expect(listLots()).toEqual([expected]);
});

test.each([
  ["NOPE,1,5", "No price was found for NOPE"],
  ["NOPE-USD,1,5", "Coinbase does not list NOPE-USD"],
  ["AAPL,1,€5", "Cost is in EUR, but AAPL is priced in USD"],
  ["AAPL,1,5,2031-01-01", "Date 2031-01-01 is in the future"],
])("rejects %s", async (line, cause) => {
  const { plan } = (await openFile(HEADER + line)).getState();
  expect(plan.errors).toEqual([{ line: 2, message: expect.stringContaining(cause) }]);
});

test("sends no coin to the market source", async () => {
  const getQuotes = jest.spyOn(runtime.services.priceSources.market, "getQuotes");
  const session = await openFile(`${HEADER}AAPL,1,1\nBTC,1,1\nETH-USD,1,1\nNOPE-USD,1,1`);
  await session.answerQuestions({ "source:BTC": "crypto" });
  expect(getQuotes.mock.calls).toEqual([[["mkt:AAPL"]]]);
});

test("imports an export without a question, including a delisted ticker", async () => {
  const delisted = buildHolding("mkt:AAPL", ["3", "4"]);
  delisted.ticker = { ...delisted.ticker, id: "mkt:GONE", symbol: "GONE" };
  const holdings = ["crypto:BTC", "mkt:BTC", "mkt:VOD.L"].map((id) => buildHolding(id, ["1", "2"]));
  await importFile(formatHoldingsCsv([...holdings, delisted], "."));
  expect(listLots()).toEqual([
    "crypto:BTC 1 at 2",
    "mkt:BTC 1 at 2",
    "mkt:VOD.L 1 at 2",
    "mkt:GONE 3 at 4",
  ]);
});

test("recovers from a failed lookup without choosing the file again", async () => {
  jest.spyOn(runtime.services.priceSources.market, "getQuotes").mockRejectedValueOnce(new Error());
  const session = await openFile(`${HEADER}AAPL,2,100`);
  expect(session.getState().status).toBe("lookupFailed");
  await session.updatePlan();
  expect(session.savePlan()).toBe(true);
});

test("does not reject a symbol that one response omitted", async () => {
  jest.spyOn(runtime.services.priceSources.market, "getQuotes").mockResolvedValueOnce([]);
  await importFile(`${HEADER}AAPL,2,100`);
  expect(listLots()).toEqual(["mkt:AAPL 2 at 100"]);
});

test("refuses a file over 5 MB without reading it", async () => {
  const readText = jest.fn();
  const session = await openFile("", { sizeBytes: 5 * 1024 * 1024 + 1, readText });
  expect(session.getState().fileError).toContain("5 MB");
  expect(readText).not.toHaveBeenCalled();
});

test("adds nothing when the portfolio would exceed its lot limit", async () => {
  const holding = buildHolding("mkt:NVDA", ...Array(20_000).fill(["1", "1"]));
  runtime.stores.holdings.setState({ holdings: [holding] });
  expect(await importFile(`${HEADER}AAPL,2,100`)).toBe(false);
  expect(runtime.stores.holdings.getState().holdings).toHaveLength(1);
});
