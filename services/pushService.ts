export const NOTIFICATION_PERMISSIONS = ["undetermined", "granted", "denied"] as const;
export type NotificationPermission = (typeof NOTIFICATION_PERMISSIONS)[number];

type Unsubscribe = () => void;

/** Remote notifications. Listeners receive the payload's `body`, which is not validated. */
export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt. iOS shows it once; later calls return the current permission. */
  requestPermission(): Promise<NotificationPermission>;
  /** Returns the APNs device token. Without a network connection it rejects or stays pending. */
  getToken(): Promise<string>;
  onTokenChange(listener: (token: string) => void): Unsubscribe;
  /** Reports notifications that arrive while the app is in the foreground. */
  onNotification(listener: (data: unknown) => void): Unsubscribe;
  /** Reports each tap once, including the tap that launched the app. */
  onNotificationTap(listener: (data: unknown) => void): Unsubscribe;
}
