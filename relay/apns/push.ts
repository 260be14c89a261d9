import { SECOND_MS } from "@/core/time/clock";
import type { ApnsEnvironment } from "@/relay/config";

export interface Push {
  environment: ApnsEnvironment;
  token: string;
  pushType: "alert" | "liveactivity";
  priority: 5 | 10;
  /** Until when APNs stores the push for an offline phone; 0 for no storage. */
  expiresAt: number;
  /** After this time the push is dropped instead of leaving the relay's queue. */
  sendDeadlineAt?: number;
  collapseId?: string;
  payload: object;
}

export type PushOutcome =
  | { type: "accepted" }
  /** The token stopped being valid at `invalidSince`. */
  | { type: "unregistered"; invalidSince: number }
  /** The token was never valid for this app and environment. */
  | { type: "badToken" }
  /** This token receives too many pushes. */
  | { type: "throttled" }
  /** The push is malformed, so a retry would fail too. */
  | { type: "rejected" }
  /** The push may or may not have arrived, and a retry can succeed. */
  | { type: "unavailable" };

export function convertToEpochSeconds(timeMs: number): number {
  return Math.floor(timeMs / SECOND_MS);
}
