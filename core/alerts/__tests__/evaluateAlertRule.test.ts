import fc from "fast-check";
import { MINUTE_MS } from "../../time/clock";
import { evaluateAlertRule } from "../evaluateAlertRule";
import { createPriceHistory } from "../priceHistory";

const RULE = { thresholdPct: 1, windowMin: 5 };

/** Feeds `ticks` to a history and the evaluator, as the relay does. Returns the firing times. */
function getFiringTimes(rule, ticks) {
  const history = createPriceHistory();
  const firings = [];
  for (const { time, price } of ticks) {
    history.recordPrice(price, time);
    const move = evaluateAlertRule({ ...rule, lastFiring: firings.at(-1) }, price, history, time);
    if (move) firings.push({ time, price });
  }
  return firings.map(({ time }) => time);
}

/** |now − then| / then ≥ threshold, in integers, and not again within the window. */
function applyFormula({ thresholdPct, windowMin }, ticks) {
  const firingTimes = [];
  for (const { time, price } of ticks) {
    const windowStartMs = time - windowMin * MINUTE_MS;
    const reference = ticks.findLast((tick) => tick.time <= windowStartMs);
    const isInCooldown = firingTimes.some((firedAt) => firedAt > windowStartMs);
    if (!reference || isInCooldown) continue;
    if (Math.abs(price - reference.price) * 100 >= thresholdPct * reference.price) {
      firingTimes.push(time);
    }
  }
  return firingTimes;
}

function buildTicks(durationMin, getPrice, stepMs = 1000) {
  const length = (durationMin * MINUTE_MS) / stepMs;
  return Array.from({ length }, (_, i) => ({ time: i * stepMs, price: getPrice(i * stepMs) }));
}

function createFlatHistory(price) {
  return { getSampleAt: () => ({ time: 0, price }) };
}

it("fires exactly when the formula does", () => {
  const ruleArbitrary = fc.record({
    thresholdPct: fc.integer({ min: 1, max: 20 }).map((halfPercents) => halfPercents / 2),
    windowMin: fc.oneof(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 1, max: 240 })),
  });
  const stepsArbitrary = fc.array(
    fc.tuple(fc.integer({ min: 5, max: 30 }), fc.integer({ min: 190, max: 210 })),
    { maxLength: 1200, size: "max" },
  );
  fc.assert(
    fc.property(ruleArbitrary, stepsArbitrary, (rule, steps) => {
      let time = 0;
      const ticks = steps.map(([stepSec, price]) => {
        time += stepSec * 1000;
        return { time, price };
      });
      expect(getFiringTimes(rule, ticks)).toEqual(applyFormula(rule, ticks));
    }),
    { seed: 1, numRuns: 60 },
  );
});

it("fires once for a jump that stays, even when it falls between two samples", () => {
  const jumpAt = 6 * MINUTE_MS + 2000;
  const ticks = buildTicks(30, (time) => (time < jumpAt ? 100 : 101.2) + time / 1e9);

  expect(getFiringTimes(RULE, ticks)).toEqual([jumpAt]);
});

it("does not repeat a jump after a restart that left only 1m candles", () => {
  const lastFiring = { time: 10 * MINUTE_MS + 20_000, price: 101.2 };
  const nowMs = lastFiring.time + 5 * MINUTE_MS;
  const history = createPriceHistory();
  history.recordPrice(101.2, nowMs);
  history.backfill([{ time: 10 * MINUTE_MS, open: 100, high: 101.2, low: 100, close: 101.2 }], 0);

  expect(evaluateAlertRule({ ...RULE, lastFiring }, 101.2, history, nowMs)).toBeUndefined();
});

it("ignores the price of a firing long before the window", () => {
  const rule = { ...RULE, lastFiring: { time: MINUTE_MS, price: 105 } };

  expect(evaluateAlertRule(rule, 100, createFlatHistory(100), 60 * MINUTE_MS)).toBeUndefined();
});

it("fires at exactly the threshold despite rounding", () => {
  const rule = { thresholdPct: 10, windowMin: 5 };

  expect(evaluateAlertRule(rule, 0.33, createFlatHistory(0.3), 0)).toBeDefined();
  expect(evaluateAlertRule(rule, 0.9, createFlatHistory(1), 0)).toBeDefined();
});

it("does not fire before the history covers the window", () => {
  const ticks = buildTicks(4, (time) => (time < MINUTE_MS ? 100 : 120));

  expect(getFiringTimes(RULE, ticks)).toEqual([]);
});

it.each([0, Number.NaN])("does not fire on a price of %p", (price) => {
  expect(evaluateAlertRule(RULE, price, createFlatHistory(76.5), 0)).toBeUndefined();
});
