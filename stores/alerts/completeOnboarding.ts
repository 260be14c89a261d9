import type { Runtime } from "../runtime";
import { requestNotificationPermission } from "./requestNotificationPermission";

/** Shows the permission prompt and then, whatever the answer, the watchlist. */
export async function completeOnboarding(runtime: Runtime): Promise<void> {
  await requestNotificationPermission(runtime);
  runtime.stores.onboarding.setState({ isComplete: true });
}
