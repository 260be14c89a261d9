export const FAULTS = ["none", "slow", "offline", "refusing"] as const;
export type Fault = (typeof FAULTS)[number];

/** A push that the fake APNs server accepted. */
export interface ReceivedPush {
  token: string;
  pushType: "alert" | "liveactivity";
  priority: number;
  collapseId?: string;
  payload: { aps: Record<string, unknown>; body?: unknown };
}
