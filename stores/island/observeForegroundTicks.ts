import { EMPTY, interval, map, type Observable, startWith, switchMap } from "rxjs";
import { SECOND_MS } from "@/core/time/clock";
import type { DeviceService } from "@/services/deviceService";

/** Emits "foreground" when the app opens, and then "tick" every second until it closes. */
export function observeForegroundTicks(device: DeviceService): Observable<"foreground" | "tick"> {
  const ticks$ = interval(SECOND_MS).pipe(
    map(() => "tick" as const),
    startWith("foreground" as const),
  );
  return device.isActive$.pipe(switchMap((isActive) => (isActive ? ticks$ : EMPTY)));
}
