import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { completeOnboarding } from "../completeOnboarding";

describe("completeOnboarding", () => {
  it("completes even if the permission request fails", async () => {
    const runtime = await createTestRuntime();
    jest
      .spyOn(runtime.services.push, "requestPermission")
      .mockRejectedValue(new Error("unavailable"));

    await completeOnboarding(runtime);

    expect(runtime.stores.onboarding.getState().isComplete).toBe(true);
  });

  it("is undone when the stores are reset", async () => {
    const runtime = await createTestRuntime();
    runtime.services.push.changePermission("denied");
    await completeOnboarding(runtime);

    await runtime.persistence.resetStores();

    expect(runtime.stores.onboarding.getState().isComplete).toBe(false);
  });
});
