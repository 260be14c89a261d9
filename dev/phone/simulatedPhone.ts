import type { Observable } from "rxjs";
import type { StoreApi } from "zustand/vanilla";
import type { Clock } from "@/core/time/clock";
import type { ReceivedPush } from "@/dev/protocol";
import type { KeyValueStorage } from "@/services/keyValueStorage";

export interface PhoneState {
  /** The app is in the foreground only on "app". */
  screen: "app" | "home" | "lock";
  isAirplaneMode: boolean;
  modelId: string;
  /** Overrides the browser's offset. */
  tzOffsetMin: number | null;
}

/** What iOS provides to the stand-in services. */
export interface SimulatedPhone {
  clock: Clock;
  state: StoreApi<PhoneState>;
  /** Every push that the fake APNs server accepted, except in airplane mode. */
  pushes$: Observable<ReceivedPush>;
  /** The operating system's own storage: it outlives a relaunch and a reinstall of the app. */
  systemStorage: KeyValueStorage;
  /** The address through which the phone reaches the relay and the fake providers. */
  gatewayUrl: string;
  /** Posts to `/control/<path>` on the development server. */
  sendControl(path: string, body?: unknown): Promise<void>;
  /** Brings the app to the foreground and, if `url` is given, opens that deep link. */
  openApp(url?: string): void;
}
