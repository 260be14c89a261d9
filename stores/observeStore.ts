import { distinctUntilChanged, map, Observable } from "rxjs";
import { shallow } from "zustand/shallow";
import type { StoreApi } from "zustand/vanilla";

/** Emits the selected value on subscription and whenever it stops being shallowly equal. */
export function observeStore<State, Value>(
  store: StoreApi<State>,
  selectValue: (state: State) => Value,
): Observable<Value> {
  const state$ = new Observable<State>((subscriber) => {
    const unsubscribe = store.subscribe((state) => subscriber.next(state));
    subscriber.next(store.getState());
    return unsubscribe;
  });
  return state$.pipe(map(selectValue), distinctUntilChanged(shallow));
}
