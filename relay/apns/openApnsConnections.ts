import { setTimeout as sleep } from "node:timers/promises";
import { MultiProvider, Notification, type ResponseFailure } from "@parse/node-apn";
import { SECOND_MS } from "@/core/time/clock";
import { convertToEpochSeconds, type Push } from "@/relay/apns/push";
import type { ApnsConfig, ApnsEndpoint } from "@/relay/config";

const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;

export interface ApnsResponses {
  /** Empty when APNs accepts the push. */
  failed: ResponseFailure[];
}

export interface ApnsConnections {
  /** Makes one attempt. */
  sendPush(push: Push): Promise<ApnsResponses>;
  close(): Promise<void>;
}

function buildNotification(push: Push, bundleId: string): Notification {
  const notification = new Notification();
  notification.pushType = push.pushType;
  notification.topic = push.pushType === "alert" ? bundleId : `${bundleId}.push-type.liveactivity`;
  notification.priority = push.priority;
  notification.expiry = convertToEpochSeconds(push.expiresAt);
  notification.rawPayload = push.payload;
  if (push.collapseId) notification.collapseId = push.collapseId;
  return notification;
}

export function openApnsConnections(config: ApnsConfig, endpoint: ApnsEndpoint): ApnsConnections {
  const provider = new MultiProvider({
    token: { key: endpoint.privateKey, keyId: endpoint.keyId, teamId: config.teamId },
    address: endpoint.host,
    port: endpoint.port,
    ...(endpoint.caCertificate ? { ca: [endpoint.caCertificate] } : {}),
    clientCount: config.connectionCount,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // node-apn retries immediately, also after a 429.
    connectionRetryLimit: 0,
  });

  return {
    sendPush: (push) => provider.send(buildNotification(push, config.bundleId), push.token),

    // A peer that has stopped responding never completes the shutdown.
    close: () =>
      Promise.race([
        new Promise<void>((resolve) => provider.shutdown(resolve)),
        sleep(REQUEST_TIMEOUT_MS, undefined, { ref: false }),
      ]),
  };
}
