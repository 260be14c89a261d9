import { applyNotificationOutcomes } from "@/relay/notifications/applyNotificationOutcomes";
import { enqueueNotifications } from "@/relay/notifications/outbox";

const TOKEN = "aa".repeat(32);
const CONTACT_AT = 5000;
const NOW_MS = 10_000;

function applyOutcome(outcome, { attemptCount = 1, token = TOKEN } = {}) {
  const [notification] = enqueueNotifications([], [{ title: "BTC" }], NOW_MS).outbox;
  const outbox = [{ ...notification, attemptCount }];
  const results = [{ token, collapseId: notification.collapseId, outcome }];
  const row = { pushToken: TOKEN, lastContactAt: CONTACT_AT, outbox };
  return applyNotificationOutcomes(row, results, NOW_MS);
}

it.each(["accepted", "rejected"])("removes a notification that was %s", (type) => {
  expect(applyOutcome({ type })).toEqual({
    pushToken: TOKEN,
    outbox: [],
    nextNotificationAt: null,
  });
});

it.each(["throttled", "unavailable"])("retries with backoff up to a minute when %s", (type) => {
  const delaysMs = [1, 2, 20].map(
    (attemptCount) => applyOutcome({ type }, { attemptCount }).nextNotificationAt - NOW_MS,
  );

  expect(delaysMs).toEqual([2000, 4000, 60_000]);
});

it("deletes a bad token", () => {
  expect(applyOutcome({ type: "badToken" }).pushToken).toBeNull();
});

it("deletes a token that became invalid after it was registered", () => {
  expect(applyOutcome({ type: "unregistered", invalidSince: CONTACT_AT + 1 }).pushToken).toBeNull();
});

it("keeps a token that was registered after the timestamp of the 410", () => {
  expect(applyOutcome({ type: "unregistered", invalidSince: CONTACT_AT - 1 }).pushToken).toBe(
    TOKEN,
  );
});

it("retries on the new token when the old one is refused", () => {
  const { pushToken, outbox } = applyOutcome({ type: "badToken" }, { token: "bb".repeat(32) });

  expect([pushToken, outbox.length]).toEqual([TOKEN, 1]);
});

it("keeps only the newest 100 notifications", () => {
  const contents = Array.from({ length: 101 }, (_, index) => ({ title: String(index) }));
  const { outbox } = enqueueNotifications([], contents, NOW_MS);

  expect(outbox.map(({ content }) => content)).toEqual(contents.slice(1));
});
