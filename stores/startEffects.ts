import { Subscription } from "rxjs";
import { startAlertsEffects } from "./alerts/startAlertsEffects";
import { startBillingEffects } from "./billing/startBillingEffects";
import { startIslandEffects } from "./island/startIslandEffects";
import { startNewsEffects } from "./news/startNewsEffects";
import { startWriteRetry } from "./persistence/startWriteRetry";
import { startHoldingsLock } from "./portfolio/holdingsLock";
import { startQuoteSync } from "./quotes/startQuoteSync";
import type { Runtime } from "./runtime";
import { startWidgetEffects } from "./widgets/startWidgetEffects";

const EFFECTS: ((runtime: Runtime) => Subscription)[] = [
  startWriteRetry,
  startQuoteSync,
  startAlertsEffects,
  startWidgetEffects,
  startBillingEffects,
  startNewsEffects,
  startIslandEffects,
  startHoldingsLock,
];

/** Connects the stores to the services. The stores must be hydrated. */
export function startEffects(runtime: Runtime): Subscription {
  const subscription = new Subscription();
  for (const startEffect of EFFECTS) subscription.add(startEffect(runtime));
  return subscription;
}
