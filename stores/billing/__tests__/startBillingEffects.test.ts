import type { Subscription } from "rxjs";
import { FREE_ENTITLEMENT } from "@/core/billing/entitlement";
import { DAY_MS, SECOND_MS } from "@/core/time/clock";
import { createTestRuntime, type TestRuntime } from "@/dev/testing/createTestRuntime";
import { purchasePlan } from "../purchases";
import { startBillingEffects } from "../startBillingEffects";

let subscription: Subscription;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  subscription.unsubscribe();
  jest.useRealTimers();
});

const runTimers = () => jest.advanceTimersByTimeAsync(SECOND_MS);
const isPro = (runtime: TestRuntime) => runtime.stores.entitlement.getState().isPro;

async function startEffects(runtime: TestRuntime) {
  subscription = startBillingEffects(runtime);
  await runTimers();
  return runtime;
}

async function createProRuntime() {
  const runtime = await createTestRuntime();
  await purchasePlan(runtime, "weekly");
  return runtime;
}

it("adopts a subscription that StoreKit already has at launch", async () => {
  const runtime = await createTestRuntime();
  await runtime.services.storeKit.grantSubscription("monthly");
  await startEffects(runtime);

  expect(isPro(runtime)).toBe(true);
});

it("grants Pro and finishes the transaction when a pending purchase is approved", async () => {
  const runtime = await startEffects(await createTestRuntime());
  await runtime.services.storeKit.grantSubscription("monthly");
  await runTimers();

  expect(isPro(runtime)).toBe(true);
  expect(await runtime.services.storeKit.getUnfinishedTransactions()).toEqual([]);
});

it("does not finish an unverified transaction", async () => {
  const runtime = await createTestRuntime();
  const transaction = { id: "1", productId: "other", isVerified: false, isFreeTrial: false };
  runtime.services.storeKit.state.setState({ unfinishedTransactions: [transaction] });
  await startEffects(runtime);

  expect(await runtime.services.storeKit.getUnfinishedTransactions()).toEqual([transaction]);
});

it("notices a refund made in the background on return to the foreground", async () => {
  const runtime = await startEffects(await createProRuntime());
  runtime.phone.state.setState({ screen: "home" });
  await runtime.services.storeKit.refundSubscription();
  await runTimers();
  expect(isPro(runtime)).toBe(true);

  runtime.phone.state.setState({ screen: "app" });
  await runTimers();
  expect(isPro(runtime)).toBe(false);
});

it("ends Pro when a cancelled subscription expires while the app is open", async () => {
  const runtime = await createProRuntime();
  await runtime.services.storeKit.cancelRenewal();
  await startEffects(runtime);
  runtime.phone.advanceClock(7 * DAY_MS);
  await runTimers();

  expect(isPro(runtime)).toBe(false);
});

it("ends the trial and keeps Pro when the subscription renews", async () => {
  const runtime = await startEffects(await createProRuntime());
  runtime.phone.advanceClock(7 * DAY_MS);
  await runTimers();

  expect(runtime.stores.entitlement.getState()).toMatchObject({ isPro: true, inTrial: false });
});

it("keeps the stored Pro through an offline launch at which StoreKit reports nothing", async () => {
  const { phone, persistence } = await createProRuntime();
  await persistence.flushWrites();
  phone.state.setState({ isAirplaneMode: true });
  const runtime = await createTestRuntime({}, phone);
  jest.spyOn(runtime.services.storeKit, "getCurrentEntitlements").mockResolvedValue([]);
  await startEffects(runtime);

  expect(isPro(runtime)).toBe(true);
});

it("applies a lapse that it could not confirm offline once the phone reconnects", async () => {
  const runtime = await startEffects(await createProRuntime());
  runtime.phone.state.setState({ isAirplaneMode: true });
  await runtime.services.storeKit.refundSubscription();
  runtime.phone.state.setState({ isAirplaneMode: false });
  await runTimers();

  expect(isPro(runtime)).toBe(false);
});

it("keeps Pro when StoreKit fails", async () => {
  const runtime = await createProRuntime();
  jest.spyOn(runtime.services.storeKit, "getCurrentEntitlements").mockRejectedValue(new Error());
  await startEffects(runtime);

  expect(isPro(runtime)).toBe(true);
});

it("ignores a read that started before a purchase", async () => {
  const runtime = await createTestRuntime();
  let finishRead = () => {};
  jest.spyOn(runtime.services.billing, "getEntitlement").mockReturnValueOnce(
    new Promise((resolve) => {
      finishRead = () => resolve(FREE_ENTITLEMENT);
    }),
  );
  await startEffects(runtime);
  await purchasePlan(runtime, "monthly");
  finishRead();
  await runTimers();

  expect(isPro(runtime)).toBe(true);
});
