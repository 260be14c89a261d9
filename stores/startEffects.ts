import { Subscription } from "rxjs";
import { startAlertsEffects } from "./alerts/startAlertsEffects";
import { startWriteRetry } from "./persistence/startWriteRetry";
import { startQuoteSync } from "./quotes/startQuoteSync";
import type { Runtime } from "./runtime";
import { startWidgetEffects } from "./widgets/startWidgetEffects";

const EFFECTS: ((runtime: Runtime) => Subscription)[] = [
  startWriteRetry,
  startQuoteSync,
  startAlertsEffects,
  startWidgetEffects,
];

/** Connects the stores to the services. The stores must be hydrated. */
export function startEffects(runtime: Runtime): Subscription {
  const subscription = new Subscription();
  for (const startEffect of EFFECTS) subscription.add(startEffect(runtime));
  return subscription;
}
