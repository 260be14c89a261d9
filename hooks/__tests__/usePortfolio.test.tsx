import { act, renderHook } from "@testing-library/react-native";
import { buildHolding } from "@/dev/sampleData/buildHolding";
import { buildQuote } from "@/dev/testing/buildQuote";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { useCurrencyGroups } from "../usePortfolio";
import { RuntimeContext } from "../useRuntime";

const HOLDINGS = [buildHolding("mkt:AAPL", ["2", "1"]), buildHolding("mkt:NVDA", ["1", "1"])];

async function renderGroups() {
  const runtime = await createTestRuntime();
  const { quotes } = runtime.stores;
  quotes.applyQuotes([buildQuote("mkt:AAPL"), buildQuote("mkt:NVDA")]);
  const wrapper = ({ children }) => <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  const { result } = await renderHook(() => useCurrencyGroups(HOLDINGS), { wrapper });
  return { quotes, getGroup: () => result.current[0] };
}

test("a new price revalues only its ticker and sums no lots again", async () => {
  const { quotes, getGroup } = await renderGroups();
  const [apple, nvidia] = getGroup().valuations;
  await act(() => quotes.applyQuotes([buildQuote("mkt:AAPL", { price: 120 })]));
  expect(getGroup().total.value.toFixed()).toBe("350");
  expect(getGroup().valuations[0].position).toBe(apple.position);
  expect(getGroup().valuations[1]).toBe(nvidia);
});

test("a quote of a ticker that is not held changes nothing", async () => {
  const { quotes, getGroup } = await renderGroups();
  const group = getGroup();
  await act(() => quotes.applyQuotes([buildQuote("crypto:BTC")]));
  expect(getGroup()).toBe(group);
});

test("every price is stale while the phone is offline", async () => {
  const { quotes, getGroup } = await renderGroups();
  await act(() => quotes.setState({ isOnline: false }));
  expect(getGroup().staleCount).toBe(2);
});
