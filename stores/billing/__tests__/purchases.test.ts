import { FREE_ENTITLEMENT } from "@/core/billing/entitlement";
import { DAY_MS } from "@/core/time/clock";
import { TEST_START_MS } from "@/dev/testing/buildQuote";
import { createMemoryStorage } from "@/dev/testing/createMemoryStorage";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { purchasePlan, restorePurchases } from "../purchases";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("purchasePlan", () => {
  it("starts the free week on a first weekly purchase", async () => {
    const runtime = await createTestRuntime();

    expect(await purchasePlan(runtime, "weekly")).toBe("purchased");
    expect(runtime.stores.entitlement.getState()).toEqual({
      isPro: true,
      plan: "weekly",
      inTrial: true,
      willRenew: true,
      expiresAt: TEST_START_MS + 7 * DAY_MS,
    });
  });

  it("finishes the transaction", async () => {
    const runtime = await createTestRuntime();
    await purchasePlan(runtime, "monthly");
    await jest.advanceTimersByTimeAsync(0);

    expect(await runtime.services.storeKit.getUnfinishedTransactions()).toEqual([]);
  });

  it("grants Pro even if the transaction cannot be finished", async () => {
    const runtime = await createTestRuntime();
    jest.spyOn(runtime.services.storeKit, "finishTransaction").mockRejectedValue(new Error());
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    await purchasePlan(runtime, "monthly");
    await jest.advanceTimersByTimeAsync(0);

    expect(runtime.stores.entitlement.getState().isPro).toBe(true);
  });

  it.each([
    ["cancelled", "cancelled"],
    ["pending", "pending"],
    ["refused", "failed"],
    ["unverified", "unverified"],
    ["restricted", "notAllowed"],
    ["offline", "offline"],
  ] as const)("stays free when the App Store is %s", async (behavior, expectedOutcome) => {
    const runtime = await createTestRuntime();
    runtime.services.storeKit.state.setState({ behavior });

    expect(await purchasePlan(runtime, "monthly")).toBe(expectedOutcome);
    expect(runtime.stores.entitlement.getState()).toEqual(FREE_ENTITLEMENT);
  });
});

describe("restorePurchases", () => {
  it("acceptance check 11: activates Pro after a reinstall", async () => {
    const firstInstall = await createTestRuntime();
    await purchasePlan(firstInstall, "yearly");
    const phone = { ...firstInstall.phone, appStorage: createMemoryStorage() };
    const runtime = await createTestRuntime({}, phone);
    expect(runtime.stores.entitlement.getState().isPro).toBe(false);

    expect(await restorePurchases(runtime)).toBe("restored");
    expect(runtime.stores.entitlement.getState()).toMatchObject({ isPro: true, plan: "yearly" });
  });

  it("reports an account without a subscription", async () => {
    expect(await restorePurchases(await createTestRuntime())).toBe("nothingToRestore");
  });

  it.each([
    ["cancelled", "cancelled"],
    ["refused", "failed"],
    ["offline", "offline"],
  ] as const)("keeps Pro when the App Store is %s", async (behavior, expectedOutcome) => {
    const runtime = await createTestRuntime();
    await purchasePlan(runtime, "monthly");
    runtime.services.storeKit.state.setState({ behavior });

    expect(await restorePurchases(runtime)).toBe(expectedOutcome);
    expect(runtime.stores.entitlement.getState().isPro).toBe(true);
  });
});
