import type { Subscription } from "rxjs";
import type { Registration, RegistrationResponse } from "@/core/island/registration";
import { registrationSchema } from "@/core/island/registration";
import { SECOND_MS } from "@/core/time/clock";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { createTestPhone, createTestRuntime } from "@/dev/testing/createTestRuntime";
import { getRemainingFreeSeconds } from "../../freeTime";
import { startIsland } from "../../startIsland";
import { startIslandEffects } from "../../startIslandEffects";

export function buildResponse(overrides: Partial<RegistrationResponse> = {}): RegistrationResponse {
  return { islandState: "running", freeSecondsLeft: null, lastFiredAtByRule: {}, ...overrides };
}

function createRelayMock() {
  return {
    putRegistration: jest.fn(async (registration: Registration) => {
      const { activityId } = registrationSchema.parse(registration);
      return buildResponse({ islandState: activityId ? "running" : "idle" });
    }),
    deleteRegistration: jest.fn(async (_deviceId: string) => {}),
  };
}

let effects: Subscription | undefined;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
});

afterEach(() => {
  effects?.unsubscribe();
  jest.useRealTimers();
});

/**
 * Kills the previous app, and launches one with the island's effects and a mock relay.
 * A first launch has BTC and AAPL on the island. Pass the same `phone` to relaunch.
 */
export async function launchApp(phone = createTestPhone(), relay = createRelayMock()) {
  effects?.unsubscribe();
  const runtime = await createTestRuntime({ relay }, phone);
  const { stores, services } = runtime;
  stores.watchlist.addTicker(getSampleTicker("crypto:BTC"), 0);
  stores.watchlist.addTicker(getSampleTicker("mkt:AAPL"), 0);
  await settle();
  effects = startIslandEffects(runtime);
  await settle();

  /** Runs the timers and promises that are due, with the clock stopped. */
  async function settle(timerMs = 0) {
    await jest.advanceTimersByTimeAsync(timerMs);
    await new Promise((resolve) => setImmediate(resolve));
  }

  return {
    ...runtime,
    relay,
    settle,
    liveActivity: services.liveActivity,
    terminate: () => effects?.unsubscribe(),
    getSession: () => stores.islandSession.getState(),
    getSecondsLeft: () => getRemainingFreeSeconds(runtime),
    getRequests: () => relay.putRegistration.mock.calls.map(([registration]) => registration),
    getLastRequest: () => relay.putRegistration.mock.lastCall?.[0],
    getDisplayedProps: () => services.liveActivity.state.getState().activities[0]?.props,
    setPro: (isPro: boolean) => stores.entitlement.setState({ isPro }),

    /** Starts the island and waits for its token to be registered. */
    async start() {
      startIsland(runtime);
      await settle(SECOND_MS);
    },

    /** Moves the clock, and lets the effects notice. */
    async advance(durationMs: number) {
      phone.advanceClock(durationMs);
      await settle(SECOND_MS);
    },

    async showScreen(screen: "app" | "lock") {
      phone.state.setState({ screen });
      await settle();
    },
  };
}
