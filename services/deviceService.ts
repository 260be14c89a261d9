import type { Observable } from "rxjs";

export interface DeviceService {
  appVersion: string;
  /** BCP 47 tag that decides how numbers are written and parsed. */
  locale: string;
  /** Whether the app is in the foreground. Emits the current value on subscription. */
  isActive$: Observable<boolean>;
  /** Whether the phone has a network connection. Emits the current value as soon as it is known. */
  isOnline$: Observable<boolean>;
  /** Whether the app is not frontmost, as in the app switcher or under a system prompt. */
  isObscured$: Observable<boolean>;
  /** Apple's model identifier, such as iPhone17,1. */
  getModelId(): string | null;
  /** Minutes east of UTC at `timeMs`. */
  getTzOffsetMin(timeMs: number): number;
  createUuid(): string;
  openSystemSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  shareUrl(url: string): Promise<void>;
}
