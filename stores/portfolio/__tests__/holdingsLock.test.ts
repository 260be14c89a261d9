import { createTestRuntime } from "@/dev/testing/createTestRuntime";
import { exportHoldings } from "../exportHoldings";
import {
  authorizeHoldingsAccess,
  disableHoldingsLock,
  enableHoldingsLock,
  startHoldingsLock,
} from "../holdingsLock";

let runtime;
const setPromptResult = (result) => runtime.services.biometrics.state.setState({ result });
const isLockEnabled = () => runtime.stores.holdingsLock.getState().isEnabled;

function leaveAndReturn() {
  runtime.phone.state.setState({ screen: "home" });
  runtime.phone.state.setState({ screen: "app" });
}

beforeEach(async () => {
  runtime = await createTestRuntime({ files: { shareFile: jest.fn() } });
  startHoldingsLock(runtime);
});

test("grants access without a prompt while the lock is off", async () => {
  setPromptResult("failed");
  expect(await authorizeHoldingsAccess(runtime)).toBe(true);
});

test.each(["cancelled", "failed", "passcodeNotSet"])("stays off after %s", async (result) => {
  setPromptResult(result);
  await enableHoldingsLock(runtime);
  expect(isLockEnabled()).toBe(false);
});

describe("with the lock on", () => {
  beforeEach(async () => {
    await enableHoldingsLock(runtime);
    setPromptResult("cancelled");
  });

  test("stays unlocked while the app is in the foreground", async () => {
    expect(await authorizeHoldingsAccess(runtime)).toBe(true);
  });

  test("locks in the background", async () => {
    leaveAndReturn();
    expect(await authorizeHoldingsAccess(runtime)).toBe(false);
  });

  test("stays locked if the app is in the background when the prompt succeeds", async () => {
    leaveAndReturn();
    setPromptResult("succeeded");
    const authorization = authorizeHoldingsAccess(runtime);
    runtime.phone.state.setState({ screen: "home" });
    await authorization;
    expect(runtime.stores.holdingsAccess.getState().isAuthenticated).toBe(false);
  });

  test("is locked after a relaunch", async () => {
    await runtime.persistence.flushWrites();
    runtime = await createTestRuntime({}, runtime.phone);
    setPromptResult("cancelled");
    expect(await authorizeHoldingsAccess(runtime)).toBe(false);
  });

  test("exports nothing while locked", async () => {
    leaveAndReturn();
    await exportHoldings(runtime, ".");
    expect(runtime.services.files.shareFile).not.toHaveBeenCalled();
  });

  test("needs authentication to turn off, even while unlocked", async () => {
    await disableHoldingsLock(runtime);
    expect(isLockEnabled()).toBe(true);
  });

  test("turns off after authentication", async () => {
    setPromptResult("succeeded");
    await disableHoldingsLock(runtime);
    expect(isLockEnabled()).toBe(false);
  });

  test("opens once the phone's passcode has been removed", async () => {
    leaveAndReturn();
    setPromptResult("passcodeNotSet");
    expect(await authorizeHoldingsAccess(runtime)).toBe(true);
  });
});
