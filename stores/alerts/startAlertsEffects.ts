import { catchError, combineLatest, defer, EMPTY, retry, Subscription, switchMap } from "rxjs";
import { SECOND_MS } from "@/core/time/clock";
import { observeStore } from "../observeStore";
import type { Runtime } from "../runtime";

const TOKEN_RETRY_DELAY_MS = 15 * SECOND_MS;

/** Reads the permission on every return to the foreground, since Settings can change it. */
function startPermissionSync({ services, stores }: Runtime): Subscription {
  const permission$ = defer(() => services.push.getPermission()).pipe(catchError(() => EMPTY));
  return services.device.isActive$
    .pipe(switchMap((isActive) => (isActive ? permission$ : EMPTY)))
    .subscribe(stores.notifications.setPermission);
}

function startTokenSync({ services, stores }: Runtime): Subscription {
  const { device, push } = services;
  const isGranted$ = observeStore(stores.notifications, (state) => state.permission === "granted");
  const token$ = defer(() => push.getToken()).pipe(retry({ delay: TOKEN_RETRY_DELAY_MS }));
  const subscription = combineLatest([isGranted$, device.isActive$, device.isOnline$])
    .pipe(switchMap((conditions) => (conditions.every(Boolean) ? token$ : EMPTY)))
    .subscribe(stores.notifications.setPushToken);
  subscription.add(push.onTokenChange(stores.notifications.setPushToken));
  return subscription;
}

/** Keeps `stores.notifications` equal to what iOS reports. */
export function startAlertsEffects(runtime: Runtime): Subscription {
  const subscription = new Subscription();
  subscription.add(startPermissionSync(runtime));
  subscription.add(startTokenSync(runtime));
  return subscription;
}
