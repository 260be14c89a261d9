import type { Runtime } from "../runtime";

/** Shows the system prompt if the user has not answered it yet. Never rejects. */
export async function requestNotificationPermission({ services, stores }: Runtime): Promise<void> {
  try {
    stores.notifications.setPermission(await services.push.requestPermission());
  } catch {
    stores.toast.showToast({ text: "Couldn't turn on notifications. Try again.", tone: "error" });
  }
}

/** Takes the user to wherever notifications can be turned on: the prompt or the Settings app. */
export function turnOnNotifications(runtime: Runtime): Promise<void> {
  // iOS lists an app's notification settings only after the app has shown the prompt.
  return runtime.stores.notifications.getState().permission === "undetermined"
    ? requestNotificationPermission(runtime)
    : runtime.services.device.openSystemSettings();
}
