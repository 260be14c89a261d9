import {
  buildRegistrationContent,
  hasRelayWork,
  type RegistrationInput,
} from "../buildRegistration";

const RULE = {
  id: "rule",
  tickerId: "crypto:ETH",
  thresholdPct: 3,
  windowMin: 15,
  enabled: true,
  lastFiredAt: null,
};
const ACTIVITY = { id: "a", token: null, startedAt: 0, isRegistered: false };
const INPUT: RegistrationInput = {
  activity: null,
  islandTickerIds: ["crypto:BTC"],
  settings: { pillMode: "price", rotateSec: 10, newsTakeover: true, newsNotify: false },
  alertRules: [],
  pushToken: "ab".repeat(32),
  newsFeedIds: ["coindesk"],
  decimalSeparator: ".",
  tzOffsetMin: 0,
  isPro: false,
};
const NOTIFYING = { ...INPUT.settings, newsNotify: true };

test.each<[string, Partial<RegistrationInput>, boolean]>([
  ["nothing", {}, false],
  ["an activity", { activity: ACTIVITY }, true],
  ["an enabled rule", { alertRules: [RULE] }, true],
  ["a disabled rule", { alertRules: [{ ...RULE, enabled: false }] }, false],
  ["a rule without permission", { alertRules: [RULE], pushToken: null }, false],
  ["news notifications", { settings: NOTIFYING }, true],
  ["news notifications without a feed", { settings: NOTIFYING, newsFeedIds: [] }, false],
])("whether the relay has work with %s", (_name, overrides, expected) => {
  expect(hasRelayWork(buildRegistrationContent({ ...INPUT, ...overrides }))).toBe(expected);
});

test("sends only the condition of a rule", () => {
  const { alerts } = buildRegistrationContent({ ...INPUT, alertRules: [RULE] });
  expect(alerts).toEqual([{ symbol: "crypto:ETH", thresholdPct: 3, windowMin: 15 }]);
});

test("omits the island's symbols while it is off", () => {
  expect(buildRegistrationContent({ ...INPUT, alertRules: [RULE] }).symbols).toEqual([]);
});

test("omits the notification token while only the island runs", () => {
  expect(buildRegistrationContent({ ...INPUT, activity: ACTIVITY }).pushToken).toBeUndefined();
});
