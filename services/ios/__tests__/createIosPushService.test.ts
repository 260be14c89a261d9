import * as Notifications from "expo-notifications";
import { createIosPushService } from "../createIosPushService";

jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const DATA = { type: "alert", tickerId: "crypto:ETH" };
const RESPONSE = {
  notification: { request: { content: { data: DATA } } },
} as unknown as Notifications.NotificationResponse;

describe("createIosPushService", () => {
  it("returns the native APNs token", async () => {
    notifications.getDevicePushTokenAsync.mockResolvedValue({ type: "ios", data: "abcdef" });

    expect(await createIosPushService().getToken()).toBe("abcdef");
  });

  it("shows a banner for a notification in the foreground", async () => {
    createIosPushService();

    const handler = notifications.setNotificationHandler.mock.lastCall?.[0];
    expect(await handler?.handleNotification(RESPONSE.notification)).toMatchObject({
      shouldShowBanner: true,
    });
  });

  it("reports a tap while the app runs", () => {
    const listener = jest.fn();
    createIosPushService().onNotificationTap(listener);

    notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](RESPONSE);

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  it("reports the tap that launched the app only once", () => {
    notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
    notifications.clearLastNotificationResponse.mockImplementation(() => {
      notifications.getLastNotificationResponse.mockReturnValue(null);
    });
    const push = createIosPushService();
    const listener = jest.fn();

    push.onNotificationTap(listener)();
    push.onNotificationTap(listener);

    expect(listener.mock.calls).toEqual([[DATA]]);
  });
});
