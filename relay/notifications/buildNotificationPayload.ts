import type { NotificationContent } from "@/relay/notifications/outbox";

export function buildNotificationPayload(content: NotificationContent): object {
  const { title, body, threadId, interruptionLevel, data } = content;
  return {
    aps: {
      alert: { title, body },
      sound: interruptionLevel === "passive" ? undefined : "default",
      "thread-id": threadId,
      "interruption-level": interruptionLevel,
    },
    // expo-notifications hands this key to the app as the notification's data.
    body: data,
  };
}
