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

export const FAULT_TARGETS = ["coinbase", "yahoo", "relay", "apns"] as const;
export type FaultTarget = (typeof FAULT_TARGETS)[number];

/** The conditions that the development server shares with the simulated phone. */
export interface ServerState {
  clockOffsetMs: number;
  isAirplaneMode: boolean;
  faults: Record<FaultTarget, Fault>;
}

/** A message on the control WebSocket. */
export type ServerEvent =
  { type: "state"; state: ServerState } | { type: "push"; push: ReceivedPush };

/** The development servers listen on the ports after Metro's. */
export function getServerPorts(previewPort: number): { gatewayPort: number; controlPort: number } {
  return { gatewayPort: previewPort + 1, controlPort: previewPort + 2 };
}
