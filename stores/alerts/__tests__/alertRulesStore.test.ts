import { getConditionKey, MAX_ALERT_RULES } from "@/core/alerts/alertRule";
import { createMemoryStorage } from "@/dev/testing/createMemoryStorage";
import { createPersistence } from "@/stores/persistence/createPersistence";
import { createAlertRulesStore } from "../alertRulesStore";

const BTC = { tickerId: "crypto:BTC", thresholdPct: 3, windowMin: 15 };
const ETH = { ...BTC, tickerId: "crypto:ETH" };
const BTC_KEY = getConditionKey(BTC);

function createStoreWithRule() {
  const store = createAlertRulesStore(createPersistence(createMemoryStorage()));
  store.saveRule("first", BTC);
  return store;
}

function createFullStore() {
  const store = createStoreWithRule();
  for (let windowMin = 1; windowMin < MAX_ALERT_RULES; windowMin++) {
    store.saveRule(`rule-${windowMin}`, { ...ETH, windowMin });
  }
  return store;
}

describe("saveRule", () => {
  it("creates an enabled rule that has not fired", () => {
    expect(createStoreWithRule().getState().rules).toEqual([
      { id: "first", ...BTC, enabled: true, lastFiredAt: null },
    ]);
  });

  it("refuses a new rule with the condition of another", () => {
    const store = createStoreWithRule();

    expect(store.saveRule("second", BTC)).toBe("duplicate");
    expect(store.getState().rules).toHaveLength(1);
  });

  it("refuses to change a rule to the condition of another", () => {
    const store = createStoreWithRule();
    store.saveRule("second", ETH);

    expect(store.saveRule("second", BTC)).toBe("duplicate");
  });

  it("keeps lastFiredAt when the condition is unchanged", () => {
    const store = createStoreWithRule();
    store.recordFiredTimes({ [BTC_KEY]: 1000 });

    store.saveRule("first", BTC);

    expect(store.getState().rules).toMatchObject([{ lastFiredAt: 1000 }]);
  });

  it("clears lastFiredAt when the condition changes", () => {
    const store = createStoreWithRule();
    store.recordFiredTimes({ [BTC_KEY]: 1000 });

    store.saveRule("first", ETH);

    expect(store.getState().rules).toMatchObject([{ ...ETH, lastFiredAt: null }]);
  });

  it("refuses a new rule at the limit", () => {
    expect(createFullStore().saveRule("extra", { ...BTC, windowMin: 1 })).toBe("full");
  });

  it("allows an edit at the limit", () => {
    expect(createFullStore().saveRule("first", { ...BTC, windowMin: 1 })).toBe("saved");
  });
});

describe("removeRulesForTicker", () => {
  it("removes every rule of that ticker and no other", () => {
    const store = createStoreWithRule();
    store.saveRule("second", { ...BTC, windowMin: 60 });
    store.saveRule("third", ETH);

    store.removeRulesForTicker(BTC.tickerId);

    expect(store.getState().rules).toMatchObject([{ id: "third" }]);
  });
});

describe("recordFiredTimes", () => {
  it.each([
    ["equal", { [BTC_KEY]: 1000 }],
    ["earlier", { [BTC_KEY]: 500 }],
    ["missing", {}],
  ])(
    "leaves the state untouched when the relay's time is %s",
    (_description, lastFiredAtByRule) => {
      const store = createStoreWithRule();
      store.recordFiredTimes({ [BTC_KEY]: 1000 });
      const previousState = store.getState();

      store.recordFiredTimes(lastFiredAtByRule);

      expect(store.getState()).toBe(previousState);
    },
  );
});
