import { firstValueFrom, Subscription } from "rxjs";
import type { AuthenticationResult } from "@/services/biometricsService";
import type { Runtime } from "../runtime";

async function authenticate(
  { services, stores }: Runtime,
  reason: string,
): Promise<AuthenticationResult> {
  const result = await services.biometrics.authenticate(reason).catch(() => "failed" as const);
  if (result === "failed") {
    stores.toast.showToast({ text: "Couldn't confirm it's you. Try again.", tone: "error" });
  }
  return result;
}

/** Removing the passcode takes the passcode, and a phone without one could never unlock again. */
function isOwnerConfirmed(result: AuthenticationResult): boolean {
  return result === "succeeded" || result === "passcodeNotSet";
}

/** Resolves to whether holdings may be shown or exported. Prompts if they are locked. */
export async function authorizeHoldingsAccess(runtime: Runtime): Promise<boolean> {
  const { holdingsLock, holdingsAccess } = runtime.stores;
  if (!holdingsLock.getState().isEnabled || holdingsAccess.getState().isAuthenticated) return true;
  if (!isOwnerConfirmed(await authenticate(runtime, "Unlock your holdings"))) return false;
  // The result can arrive after the app has left the foreground, and nothing would lock it again.
  if (!(await firstValueFrom(runtime.services.device.isActive$))) return false;
  holdingsAccess.setState({ isAuthenticated: true });
  return true;
}

/** Prompts first, so that the lock is known to open before it is turned on. */
export async function enableHoldingsLock(runtime: Runtime): Promise<void> {
  const { holdingsLock, holdingsAccess, toast } = runtime.stores;
  const result = await authenticate(runtime, "Lock your holdings");
  if (result === "passcodeNotSet") {
    toast.showToast({ text: "Set a passcode in the iPhone's Settings first." });
  }
  if (result !== "succeeded") return;
  holdingsAccess.setState({ isAuthenticated: true });
  holdingsLock.setState({ isEnabled: true });
}

/** Prompts even while holdings are unlocked. */
export async function disableHoldingsLock(runtime: Runtime): Promise<void> {
  if (isOwnerConfirmed(await authenticate(runtime, "Turn off the holdings lock"))) {
    runtime.stores.holdingsLock.setState({ isEnabled: false });
  }
}

/** The prompt itself obscures the app, so only leaving the foreground locks again. */
export function startHoldingsLock({ services, stores }: Runtime): Subscription {
  const { isActive$, isObscured$ } = services.device;
  const subscription = new Subscription();
  subscription.add(
    isActive$.subscribe((isActive) => {
      if (!isActive) stores.holdingsAccess.setState({ isAuthenticated: false });
    }),
  );
  subscription.add(
    isObscured$.subscribe((isObscured) => stores.holdingsAccess.setState({ isObscured })),
  );
  return subscription;
}
