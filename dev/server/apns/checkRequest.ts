import type { IncomingHttpHeaders } from "node:http2";

const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;

export const DEVICE_PATH = "/3/device/";

export interface Refusal {
  status: number;
  reason: string;
  /** For 410: when the token stopped being valid, in epoch milliseconds. */
  timestamp?: number;
}

function getHeaderReason(headers: IncomingHttpHeaders, bundleId: string): string | undefined {
  const token = headers[":path"]?.slice(DEVICE_PATH.length);
  const pushType = headers["apns-push-type"];
  const topic = headers["apns-topic"];
  const expectedTopic = pushType === "alert" ? bundleId : `${bundleId}.push-type.liveactivity`;
  if (!token) return "MissingDeviceToken";
  if (!/^([0-9a-f]{2})+$/i.test(token)) return "BadDeviceToken";
  if (pushType !== "alert" && pushType !== "liveactivity") return "InvalidPushType";
  if (!topic) return "MissingTopic";
  if (topic !== expectedTopic) return "TopicDisallowed";
  if (!/^(5|10)$/.test(String(headers["apns-priority"] ?? 10))) return "BadPriority";
  if (!/^\d{1,10}$/.test(String(headers["apns-expiration"] ?? 0))) return "BadExpirationDate";
  const collapseIdBytes = Buffer.byteLength(String(headers["apns-collapse-id"] ?? ""));
  return collapseIdBytes > MAX_COLLAPSE_ID_BYTES ? "BadCollapseId" : undefined;
}

/** Applies Apple's documented rules for the method, path, headers and size of a request. */
export function checkRequest(
  headers: IncomingHttpHeaders,
  body: Buffer,
  bundleId: string,
): Refusal | undefined {
  if (headers[":method"] !== "POST") return { status: 405, reason: "MethodNotAllowed" };
  if (!headers[":path"]?.startsWith(DEVICE_PATH)) return { status: 404, reason: "BadPath" };
  if (body.length > MAX_PAYLOAD_BYTES) return { status: 413, reason: "PayloadTooLarge" };
  const reason = body.length === 0 ? "PayloadEmpty" : getHeaderReason(headers, bundleId);
  return reason ? { status: 400, reason } : undefined;
}
