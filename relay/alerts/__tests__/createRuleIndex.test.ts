import fc from "fast-check";
import { BTC, BTC_RULE, ETH } from "@/relay/__tests__/support/fixtures";
import { createRuleIndex } from "@/relay/alerts/createRuleIndex";

const NOW_MS = 1_000_000;

/** BTC has risen by 3% over every window, and ETH has no fresh price. */
const SNAPSHOTS = new Map([
  [BTC, { quote: { price: 103 }, history: { getSampleAt: () => ({ time: 0, price: 100 }) } }],
]);

function buildRow(overrides) {
  return { deviceId: "a", pushToken: "aa", alerts: [BTC_RULE], lastFiringByRule: {}, ...overrides };
}

it("selects the devices whose latest rules are triggered", () => {
  const ruleArbitrary = fc.record({
    symbol: fc.constantFrom(BTC, ETH),
    thresholdPct: fc.integer({ min: 1, max: 6 }),
    windowMin: fc.constantFrom(5, 15),
  });
  const rowArbitrary = fc.record({
    deviceId: fc.constantFrom("a", "b", "c"),
    alerts: fc.array(ruleArbitrary, { maxLength: 3 }),
  });
  fc.assert(
    fc.property(fc.array(rowArbitrary), (rows) => {
      const index = createRuleIndex();
      for (const row of rows) index.storeRow(buildRow(row));

      const expectedIds = [...new Map(rows.map(({ deviceId, alerts }) => [deviceId, alerts]))]
        .filter(([, rules]) => rules.some((rule) => rule.symbol === BTC && rule.thresholdPct <= 3))
        .map(([deviceId]) => deviceId);
      expect(index.findTriggeredDeviceIds(SNAPSHOTS, NOW_MS).sort()).toEqual(expectedIds.sort());
    }),
    { seed: 1 },
  );
});

it("skips a rule in cooldown", () => {
  const index = createRuleIndex();
  index.storeRow(
    buildRow({ lastFiringByRule: { "crypto:BTC|1|5": { time: NOW_MS, price: 103 } } }),
  );

  expect(index.findTriggeredDeviceIds(SNAPSHOTS, NOW_MS)).toEqual([]);
});

it("stops watching the tickers of a device that has lost its token", () => {
  const index = createRuleIndex();
  index.storeRow(buildRow());
  index.storeRow(buildRow({ pushToken: null }));

  expect(index.getTickerIds()).toEqual(new Set());
});
