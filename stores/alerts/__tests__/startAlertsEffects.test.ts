import { Subscription } from "rxjs";
import { MINUTE_MS } from "@/core/time/clock";
import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { startAlertsEffects } from "../startAlertsEffects";

let effects = Subscription.EMPTY;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function launchWithoutPermission() {
  const runtime = await createTestRuntime();
  effects = startAlertsEffects(runtime);
  await flushPromises();
  return runtime;
}

async function launchWithPermission() {
  const runtime = await launchWithoutPermission();
  runtime.services.push.changePermission("granted");
  await flushPromises();
  return runtime;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  effects.unsubscribe();
  jest.useRealTimers();
});

describe("startAlertsEffects", () => {
  it("holds no token before permission is granted", async () => {
    const { stores } = await launchWithoutPermission();

    expect(stores.notifications.getState()).toEqual({
      permission: "undetermined",
      pushToken: null,
    });
  });

  it("fetches the token after permission is granted in Settings", async () => {
    const { services, stores } = await launchWithPermission();

    expect(stores.notifications.getState()).toEqual({
      permission: "granted",
      pushToken: await services.push.getToken(),
    });
  });

  it("drops the token after permission is revoked in Settings", async () => {
    const { services, stores } = await launchWithPermission();

    services.push.changePermission("denied");
    await flushPromises();

    expect(stores.notifications.getState()).toEqual({ permission: "denied", pushToken: null });
  });

  it("adopts a token that iOS rotates", async () => {
    const { services, stores } = await launchWithPermission();

    services.push.state.setState({ token: "0123456789abcdef" });

    expect(stores.notifications.getState().pushToken).toBe("0123456789abcdef");
  });

  it("retries a failed token request", async () => {
    const { services, stores } = await launchWithoutPermission();
    jest.spyOn(services.push, "getToken").mockRejectedValueOnce(new Error("APNs is unreachable"));

    services.push.changePermission("granted");
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(stores.notifications.getState().pushToken).toBe(await services.push.getToken());
  });

  it("keeps the last token after a relaunch without a connection", async () => {
    const { phone, persistence, services } = await launchWithPermission();
    const expectedToken = await services.push.getToken();
    await persistence.flushWrites();
    effects.unsubscribe();
    phone.state.setState({ isAirplaneMode: true });

    const relaunched = await createTestRuntime({}, phone);
    effects = startAlertsEffects(relaunched);
    await flushPromises();

    expect(relaunched.stores.notifications.getState().pushToken).toBe(expectedToken);
  });
});
