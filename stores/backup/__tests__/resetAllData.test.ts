import type { Subscription } from "rxjs";
import { MINUTE_MS, SECOND_MS } from "@/core/time/clock";
import { createTestRuntime, type TestRuntime } from "@/dev/testing/createTestRuntime";
import { purchasePlan } from "../../billing/purchases";
import { getRemainingFreeSeconds } from "../../island/freeTime";
import { startIsland } from "../../island/startIsland";
import type { Runtime } from "../../runtime";
import { startEffects } from "../../startEffects";
import { parseBackup } from "../backupFile";
import { resetAllData } from "../resetAllData";
import sampleBackup from "./fixtures/backup-v1.json";

/** Values that occur only in the sample's watchlist, holdings and custom feed. */
const USER_DATA_PATTERN = /BTC|AAPL|NESN|Zoë|Harbor/;

let effects: Subscription;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  effects.unsubscribe();
  jest.useRealTimers();
});

const runTimers = () => jest.advanceTimersByTimeAsync(2 * SECOND_MS);

/** Runs every effect on the sample data, with the island started and registered. */
async function launchApp() {
  const relay = {
    putRegistration: jest.fn().mockResolvedValue({
      islandState: "running",
      freeSecondsLeft: null,
      lastFiredAtByRule: {},
    }),
    deleteRegistration: jest.fn().mockResolvedValue(undefined),
  };
  const runtime = await createTestRuntime({ relay, builtInFeeds: [] });
  const { states } = parseBackup(runtime.stores, JSON.stringify(sampleBackup));
  await runtime.persistence.replaceStates({ ...states, onboarding: { isComplete: true } });
  effects = startEffects(runtime);
  startIsland(runtime);
  await runTimers();
  return { ...runtime, relay };
}

async function resetAndWait(runtime: Runtime) {
  await resetAllData(runtime);
  await runTimers();
}

/** Leaving the app saves the quote cache, so this also reveals what is only in memory. */
async function readStoredText({ phone, stores, persistence }: TestRuntime) {
  phone.state.setState({ screen: "home" });
  await persistence.flushWrites();
  const keys = Object.values(stores).flatMap((store) =>
    "definition" in store ? [store.definition.key] : [],
  );
  return (await Promise.all(keys.map((key) => phone.appStorage.getItem(key)))).join();
}

it("leaves none of the user's data in storage", async () => {
  const runtime = await launchApp();
  expect(runtime.stores.quotes.getState().quotesById).toHaveProperty(["crypto:BTC"]);
  await resetAndWait(runtime);

  expect(await readStoredText(runtime)).not.toMatch(USER_DATA_PATTERN);
});

it("clears the widget data", async () => {
  const runtime = await launchApp();
  const readWidgetText = () => JSON.stringify(runtime.services.widgets.state.getState().snapshot);
  expect(readWidgetText()).toMatch(USER_DATA_PATTERN);
  await resetAndWait(runtime);

  expect(readWidgetText()).not.toMatch(USER_DATA_PATTERN);
});

it("ends the island", async () => {
  const runtime = await launchApp();
  expect(runtime.services.liveActivity.listActivities()).toHaveLength(1);
  await resetAndWait(runtime);

  expect(runtime.services.liveActivity.listActivities()).toEqual([]);
});

it("returns to onboarding while the relay is unreachable", async () => {
  const runtime = await launchApp();
  runtime.relay.deleteRegistration.mockReturnValue(new Promise(() => {}));
  await resetAndWait(runtime);

  expect(runtime.stores.onboarding.getState().isComplete).toBe(false);
});

it("deletes the registration once an unreachable relay answers", async () => {
  const runtime = await launchApp();
  const { deviceId } = runtime.stores.registration.getState();
  runtime.relay.deleteRegistration.mockRejectedValueOnce(new TypeError("Network request failed"));
  await resetAndWait(runtime);
  runtime.phone.advanceClock(MINUTE_MS);
  await runTimers();

  expect(runtime.relay.deleteRegistration.mock.calls).toEqual([[deviceId], [deviceId]]);
  expect(runtime.stores.pendingDeletions.getState().deviceIds).toEqual([]);
});

it("keeps Pro, also offline", async () => {
  const runtime = await launchApp();
  await purchasePlan(runtime, "monthly");
  runtime.phone.state.setState({ isAirplaneMode: true });
  await resetAndWait(runtime);

  expect(runtime.stores.entitlement.getState().isPro).toBe(true);
});

it("does not refill today's free minutes", async () => {
  const runtime = await launchApp();
  runtime.phone.advanceClock(MINUTE_MS);
  await resetAndWait(runtime);

  expect(getRemainingFreeSeconds(runtime)).toBe(240);
});

it("reports a storage failure and keeps the data", async () => {
  const runtime = await launchApp();
  runtime.phone.state.setState({ isStorageFull: true });
  await resetAndWait(runtime);

  expect(runtime.stores.toast.getState().message?.text).toMatch("Couldn't reset");
  expect(runtime.stores.watchlist.getState().items).toHaveLength(2);
});
