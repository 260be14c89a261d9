import type { Observable } from "rxjs";
import type { StoreApi } from "zustand/vanilla";
import type { Clock } from "@/core/time/clock";
import type { ReceivedPush, ServerState } from "@/dev/protocol";
import type { KeyValueStorage } from "@/services/keyValueStorage";
import { DEFAULT_PHONE_MODEL } from "./phoneModels";

export interface PhoneState {
  /** The app is in the foreground only on "app". */
  screen: "app" | "home" | "lock";
  /** Mirrors the development server. Change it with the "airplane-mode" control. */
  isAirplaneMode: boolean;
  isStorageFull: boolean;
  modelId: string;
  /** Overrides the browser's offset. */
  tzOffsetMin: number | null;
}

export const INITIAL_PHONE_STATE: PhoneState = {
  screen: "app",
  isAirplaneMode: false,
  isStorageFull: false,
  modelId: DEFAULT_PHONE_MODEL.id,
  tzOffsetMin: null,
};

/** What iOS provides to the stand-in services. */
export interface SimulatedPhone {
  clock: Clock;
  state: StoreApi<PhoneState>;
  /** The development server's conditions. Null until the phone has connected to it. */
  server: StoreApi<{ state: ServerState | null }>;
  /** Every push that the fake APNs server accepted, except in airplane mode. */
  pushes$: Observable<ReceivedPush>;
  appStorage: KeyValueStorage;
  /** The operating system's own storage: it outlives a relaunch and a reinstall of the app. */
  systemStorage: KeyValueStorage;
  /** The address through which the phone reaches the relay and the fake providers. */
  gatewayUrl: string;
  /** Posts to `/control/<path>` on the development server. */
  sendControl(path: string, body?: unknown): Promise<void>;
  /** Brings the app to the foreground and, if `url` is given, opens that deep link. */
  openApp(url?: string): void;
}
