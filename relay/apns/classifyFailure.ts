import type { ResponseFailure } from "@parse/node-apn";
import type { PushOutcome } from "@/relay/apns/push";

export interface Failure {
  outcome: PushOutcome;
  /** APNs's reason, or "NoResponse". */
  reason: string;
  /** What the failure says about the connection, as opposed to this push. */
  connectionFault?: "expiredJwt" | "misconfigured" | "mustReconnect" | "transient";
}

const UNAVAILABLE: PushOutcome = { type: "unavailable" };
const BAD_TOKEN_REASONS = new Set(["BadDeviceToken", "DeviceTokenNotForTopic"]);
const RECONNECT_REASONS = new Set(["IdleTimeout", "UnrelatedKeyIdInToken", "Shutdown"]);

export function classifyFailure(
  { status, response, error }: ResponseFailure,
  nowMs: number,
): Failure {
  // node-apn reports this reason as an error instead of a response.
  if (error?.message === "ExpiredProviderToken") {
    return { outcome: UNAVAILABLE, reason: error.message, connectionFault: "expiredJwt" };
  }
  const reason = response?.reason ?? (status === 500 ? "InternalServerError" : "NoResponse");
  if (RECONNECT_REASONS.has(reason)) {
    return { outcome: UNAVAILABLE, reason, connectionFault: "mustReconnect" };
  }
  if (BAD_TOKEN_REASONS.has(reason)) return { outcome: { type: "badToken" }, reason };
  switch (status) {
    case 400:
    case 404:
    case 405:
    case 413:
      return { outcome: { type: "rejected" }, reason };
    case 403:
      return { outcome: UNAVAILABLE, reason, connectionFault: "misconfigured" };
    case 410: {
      const invalidSince = Number(response?.timestamp) || nowMs;
      return { outcome: { type: "unregistered", invalidSince }, reason };
    }
    case 429:
      // After TooManyProviderTokenUpdates, reconnecting would sign yet another JWT.
      return {
        outcome: reason === "TooManyRequests" ? { type: "throttled" } : UNAVAILABLE,
        reason,
      };
    default:
      return { outcome: UNAVAILABLE, reason, connectionFault: "transient" };
  }
}
