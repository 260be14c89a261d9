import { AppState } from "react-native";
import { distinctUntilChanged, map, Observable } from "rxjs";

/** Emits whether the app's state satisfies `predicate`, now and on every change. */
export function observeAppState(predicate: (state: string) => boolean): Observable<boolean> {
  const appState$ = new Observable<string>((subscriber) => {
    const subscription = AppState.addEventListener("change", (state) => subscriber.next(state));
    subscriber.next(AppState.currentState ?? "active");
    return () => subscription.remove();
  });
  return appState$.pipe(map(predicate), distinctUntilChanged());
}
