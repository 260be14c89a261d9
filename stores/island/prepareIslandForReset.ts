import type { Runtime } from "../runtime";

/**
 * Ends the island and schedules the deletion of the registration. Call it before
 * `persistence.resetStores()`: the request is sent once the reset has discarded the deviceId.
 */
export function prepareIslandForReset({ stores }: Runtime): void {
  stores.islandSession.dispatchEvent({ type: "stopped" });
  const { deviceId } = stores.registration.getState();
  if (deviceId) stores.pendingDeletions.addDeviceId(deviceId);
}
