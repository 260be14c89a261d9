import type { Page, Response } from "@playwright/test";
import type { AlertRule } from "@/core/alerts/alertRule";
import type { ReceivedPush, ServerEvent } from "@/dev/protocol";
import type { NotificationPermission } from "@/services/pushService";

/** Returns the `systemStorage` of a phone on which the user has answered the permission prompt. */
export function buildNotificationStorage(permission: NotificationPermission, state: object = {}) {
  return { notificationCenter: { version: 0, state: { permission, ...state } } };
}

export function buildAlertRule(tickerId: string, overrides: Partial<AlertRule> = {}): AlertRule {
  const defaults = { thresholdPct: 3, windowMin: 15, enabled: true, lastFiredAt: null };
  return { id: tickerId, tickerId, ...defaults, ...overrides };
}

/** Returns a list that grows with each notification push, including those that iOS would collapse. */
export function recordNotificationPushes(page: Page): ReceivedPush[] {
  const pushes: ReceivedPush[] = [];
  page.on("websocket", (socket) => {
    if (!socket.url().endsWith("/events")) return;
    socket.on("framereceived", ({ payload }) => {
      const event: ServerEvent = JSON.parse(String(payload));
      if (event.type === "push" && event.push.pushType === "alert") pushes.push(event.push);
    });
  });
  return pushes;
}

/** Resolves when the relay has accepted a registration with a token and `alertCount` rules. */
export function waitForAlertRegistration(page: Page, alertCount: number) {
  function isExpectedResponse(response: Response) {
    const request = response.request();
    if (request.method() !== "PUT" || !response.ok()) return false;
    const { pushToken, alerts } = request.postDataJSON();
    return Boolean(pushToken) && alerts.length === alertCount;
  }
  // The wait can include a page load, so only the test's own timeout applies.
  return page.waitForResponse(isExpectedResponse, { timeout: 0 });
}
