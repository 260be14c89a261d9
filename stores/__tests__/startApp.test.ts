import type { Subscription } from "rxjs";
import { SECOND_MS } from "@/core/time/clock";
import { launchApp } from "../island/__tests__/support/launchApp";
import { createRuntime } from "../runtime";
import { startApp } from "../startApp";

let subscription: Subscription;

afterEach(() => subscription.unsubscribe());

test("registers a rotated activity token in the background, with no UI", async () => {
  const previousApp = await launchApp();
  await previousApp.start();
  await previousApp.showScreen("lock");
  previousApp.terminate();
  previousApp.liveActivity.rotateTokens();

  subscription = startApp(createRuntime(previousApp.services));
  await previousApp.settle();
  await previousApp.settle(SECOND_MS);

  const [activity] = previousApp.liveActivity.state.getState().activities;
  expect(previousApp.getLastRequest()).toMatchObject({
    activityId: activity?.id,
    activityToken: activity?.token,
  });
});
