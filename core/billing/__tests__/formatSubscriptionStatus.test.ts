import type { Entitlement } from "../entitlement";
import { formatSubscriptionStatus } from "../formatSubscriptionStatus";

const NOW_MS = Date.UTC(2027, 0, 13);
const getNewYorkOffsetMin = () => -300;

const entitlement: Entitlement = {
  isPro: true,
  plan: "weekly",
  expiresAt: Date.UTC(2027, 0, 21, 2),
  inTrial: false,
  willRenew: true,
};

it.each([
  [{}, "Renews Jan 20, 2027"],
  [{ inTrial: true }, "Free until Jan 20, 2027"],
  [{ inTrial: true, willRenew: false }, "Ends Jan 20, 2027"],
  [{ willRenew: null }, "Paid until Jan 20, 2027"],
  [{ expiresAt: NOW_MS - 1 }, "Waiting for the App Store to renew"],
  [{ expiresAt: null }, "Active"],
])("formats %j as %s", (changes, expected) => {
  const status = formatSubscriptionStatus(
    { ...entitlement, ...changes },
    NOW_MS,
    getNewYorkOffsetMin,
  );
  expect(status).toBe(expected);
});
