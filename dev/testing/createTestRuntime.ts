import { randomUUID } from "node:crypto";
import { Subject } from "rxjs";
import { createStore } from "zustand/vanilla";
import { createDevServices, type DevServices } from "@/dev/createDevServices";
import { INITIAL_PHONE_STATE, type SimulatedPhone } from "@/dev/phone/simulatedPhone";
import type { ReceivedPush } from "@/dev/protocol";
import type { Services } from "@/services/services";
import { createRuntime, type Runtime } from "@/stores/runtime";
import { TEST_START_MS } from "./buildQuote";
import { createFakePriceSources } from "./createFakePriceSources";
import { createMemoryStorage } from "./createMemoryStorage";

export interface TestPhone extends SimulatedPhone {
  pushes$: Subject<ReceivedPush>;
  advanceClock(durationMs: number): void;
}

export interface TestRuntime extends Runtime {
  services: DevServices & Services;
  phone: TestPhone;
}

/** A phone with a stopped clock, storage in memory and no development server. */
export function createTestPhone(): TestPhone {
  let nowMs = TEST_START_MS;
  const state = createStore(() => INITIAL_PHONE_STATE);
  return {
    state,
    server: createStore(() => ({ state: null })),
    clock: { getNowMs: () => nowMs },
    advanceClock(durationMs) {
      nowMs += durationMs;
    },
    pushes$: new Subject(),
    appStorage: createMemoryStorage(),
    systemStorage: createMemoryStorage(),
    // Nothing listens on this port, so a request that a test did not replace fails at once.
    gatewayUrl: "http://127.0.0.1:1",
    sendControl: async () => {},
    openApp: () => state.setState({ screen: "app" }),
  };
}

/**
 * Returns a hydrated runtime on the stand-ins, with no effect running.
 * Pass the `phone` of an earlier runtime to simulate a relaunch.
 */
export async function createTestRuntime(
  overrides: Partial<Services> = {},
  phone: TestPhone = createTestPhone(),
): Promise<TestRuntime> {
  const devServices = createDevServices(phone);
  devServices.device.createUuid = randomUUID;
  devServices.priceSources = createFakePriceSources(phone.clock);
  const services = Object.assign(devServices, overrides);
  const runtime = createRuntime(services);
  await runtime.persistence.hydrateStores();
  return { ...runtime, services, phone };
}
