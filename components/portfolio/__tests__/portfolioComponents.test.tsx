import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildHolding } from "@/dev/sampleData/buildHolding";
import { buildQuote } from "@/dev/testing/buildQuote";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { renderWithRuntime } from "@/dev/testing/renderWithRuntime";
import { AddHoldingSheet } from "../AddHoldingSheet";
import { HoldingsGate } from "../HoldingsGate";
import { PositionList } from "../PositionList";
import { SplitSheet } from "../SplitSheet";
import { TickerHoldingCard } from "../TickerHoldingCard";

jest.mock("expo-router", () => ({
  ...jest.requireActual("expo-router"),
  useFocusEffect: jest.fn(),
}));

const HOLDING = buildHolding("mkt:AAPL", ["10", "90"]);

let runtime;
const getLots = () => runtime.stores.holdings.getState().holdings[0].lots;
const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const setAccess = (access) => act(() => runtime.stores.holdingsAccess.setState(access));

function enableLock() {
  runtime.stores.holdingsLock.setState({ isEnabled: true });
  runtime.stores.holdingsAccess.setState({ isAuthenticated: true });
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.stores.holdings.addLots([HOLDING]);
  runtime.stores.quotes.applyQuotes([buildQuote("mkt:AAPL")]);
});

describe("AddHoldingSheet", () => {
  const renderSheet = (ticker = HOLDING.ticker) =>
    renderWithRuntime(<AddHoldingSheet ticker={ticker} onClose={jest.fn()} />, runtime);

  test("shows a message and saves nothing for the de-DE cost 1,2,3", async () => {
    runtime.services.device.locale = "de-DE";
    await renderSheet();
    await typeText("Quantity", "1");
    await typeText("Cost per unit", "1,2,3");
    await pressButton("Save holding");
    expect(screen.getByText("Enter a number like 12,5")).toBeOnTheScreen();
    expect(getLots()).toHaveLength(1);
  });

  test("asks for a London cost in pounds", async () => {
    await renderSheet(buildHolding("mkt:VOD.L").ticker);
    expect(screen.getByText("Enter the cost in pounds, not pence.")).toBeOnTheScreen();
  });

  test("hides typed text while locked and restores it afterwards", async () => {
    enableLock();
    await renderSheet();
    await typeText("Quantity", "7");
    await setAccess({ isAuthenticated: false });
    expect(screen.queryByDisplayValue("7")).toBeNull();
    await setAccess({ isAuthenticated: true });
    expect(screen.getByDisplayValue("7")).toBeOnTheScreen();
  });
});

test("SplitSheet records a 1-for-2 split", async () => {
  await renderWithRuntime(<SplitSheet holding={HOLDING} onClose={jest.fn()} />, runtime);
  await typeText("New shares", "1");
  await typeText("For every", "2");
  await pressButton("Save split");
  expect(getLots()).toMatchObject([{ quantity: "5", costPerUnit: "180" }]);
});

test.each([
  ["while locked", { isAuthenticated: false }],
  ["in the app switcher", { isObscured: true }],
])("TickerHoldingCard hides the holding %s", async (_name, access) => {
  enableLock();
  await renderWithRuntime(<TickerHoldingCard ticker={HOLDING.ticker} />, runtime);
  expect(screen.getByText("10 AAPL")).toBeOnTheScreen();
  await setAccess(access);
  expect(screen.queryByText("10 AAPL")).toBeNull();
});

test("HoldingsGate covers its content in the app switcher", async () => {
  enableLock();
  await renderWithRuntime(<HoldingsGate />, runtime);
  expect(screen.queryByText("Holdings are locked")).toBeNull();
  await setAccess({ isObscured: true });
  expect(screen.getByText("Holdings are locked")).toBeOnTheScreen();
});

describe("PositionList", () => {
  const renderList = (holdings) =>
    renderWithRuntime(<PositionList holdings={holdings} isAwaitingPrices={false} />, runtime);

  test("says when the total lacks a price", async () => {
    await renderList([HOLDING, buildHolding("mkt:NVDA", ["1", "1"])]);
    expect(screen.getByText("Leaves out 1 holding with no price")).toBeOnTheScreen();
  });

  test("says when the total uses a stale price", async () => {
    runtime.stores.quotes.applyQuotes([buildQuote("mkt:AAPL", { stale: true })]);
    await renderList([HOLDING]);
    expect(screen.getByText("Uses 1 out-of-date price")).toBeOnTheScreen();
  });

  test("shows no amount once balances are hidden", async () => {
    await renderList([HOLDING]);
    expect(screen.getAllByText(/\$/)).not.toHaveLength(0);
    await act(() => runtime.stores.portfolioPreferences.setState({ isBalanceHidden: true }));
    expect(screen.queryAllByText(/\$/)).toHaveLength(0);
  });
});
