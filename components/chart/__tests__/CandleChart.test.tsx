import { fireEvent, screen } from "@testing-library/react-native";
import { buildCandle, buildCandles, OPEN_MS } from "@/core/chart/__tests__/chartTestSupport";
import { MINUTE_MS } from "@/core/time/clock";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { renderWithRuntime } from "@/dev/testing/renderWithRuntime";
import { CandleChart } from "../CandleChart";

const TINY_PRICES = { open: 0.0000146, high: 0.00001465, low: 0.00001459, close: 0.00001462 };

async function renderChart(props = {}) {
  const runtime = await createTestRuntime();
  await renderWithRuntime(
    <CandleChart
      label="Chart"
      completedCandles={buildCandles(30)}
      lastCandle={buildCandle(OPEN_MS + 30 * MINUTE_MS)}
      width={361}
      priceFormat={{ locale: "en-US", currency: "USD", precision: 2 }}
      lastPriceTone="gain"
      getTzOffsetMin={runtime.services.device.getTzOffsetMin}
      {...props}
    />,
    runtime,
  );
  return screen.getByLabelText("Chart");
}

test("VoiceOver reads the last candle with every digit of a tiny price", async () => {
  const chart = await renderChart({
    completedCandles: [],
    lastCandle: buildCandle(OPEN_MS, TINY_PRICES),
    priceFormat: { locale: "en-US", currency: "USD", precision: 8 },
  });
  expect(chart).toHaveAccessibilityValue({
    text: "Wed, Jan 13, 09:30: open $0.00001460, high $0.00001465, low $0.00001459, close $0.00001462",
  });
});

test.each([
  [["decrement", "decrement", "increment"], "09:59"],
  [["increment"], "10:00"],
  [["pageBack", "pageBack"], "09:30"],
  [["decrement", "zoomIn"], "09:59"],
])("the VoiceOver actions %j select the candle of %s", async (actionNames, expectedTime) => {
  const chart = await renderChart();
  for (const actionName of actionNames) {
    await fireEvent(chart, "accessibilityAction", { nativeEvent: { actionName } });
  }
  expect(chart).toHaveAccessibilityValue({ text: new RegExp(`Jan 13, ${expectedTime}`) });
});

test("reads the same candles from a long series as from a short one", async () => {
  async function countTimeLookups(candleCount) {
    const getTzOffsetMin = jest.fn(() => 0);
    const completedCandles = buildCandles(candleCount, OPEN_MS - candleCount * MINUTE_MS);
    await renderChart({ completedCandles, getTzOffsetMin });
    return getTzOffsetMin.mock.calls.length;
  }
  expect(await countTimeLookups(14_400)).toBe(await countTimeLookups(1440));
});
