import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationHandler,
} from "expo-notifications";
import type { PushService } from "../pushService";

export function createIosPushService(): PushService {
  // Without a handler, iOS hides notifications that arrive while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => (await getPermissionsAsync()).status,
    getToken: async () => (await getDevicePushTokenAsync()).data,

    async requestPermission() {
      const response = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return response.status;
    },

    onTokenChange(listener) {
      const subscription = addPushTokenListener((token) => listener(token.data));
      return () => subscription.remove();
    },

    onNotification(listener) {
      const subscription = addNotificationReceivedListener(({ request }) =>
        listener(request.content.data),
      );
      return () => subscription.remove();
    },

    onNotificationTap(listener) {
      function consumeResponse({ notification }: NotificationResponse): void {
        clearLastNotificationResponse();
        listener(notification.request.content.data);
      }
      const subscription = addNotificationResponseReceivedListener(consumeResponse);
      // The tap that launches the app precedes every listener.
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) consumeResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
