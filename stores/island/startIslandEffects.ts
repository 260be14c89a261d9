import type { Subscription } from "rxjs";
import type { Runtime } from "../runtime";
import { startIslandLifecycle } from "./startIslandLifecycle";
import { startLocalUpdates } from "./startLocalUpdates";
import { startRegistrationSync } from "./startRegistrationSync";

export function startIslandEffects(runtime: Runtime): Subscription {
  // The lifecycle is first, so that the others see a session that agrees with the system.
  const subscription = startIslandLifecycle(runtime);
  subscription.add(startLocalUpdates(runtime));
  subscription.add(startRegistrationSync(runtime));
  return subscription;
}
