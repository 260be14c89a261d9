import { createStore, type StoreApi } from "zustand/vanilla";
import type { WidgetSnapshot } from "@/core/widgets/widgetProps";
import type { WidgetService } from "@/services/widgetService";
import { FIRST_TICKER_OPTION } from "@/widgets/pluginOptions";

interface WidgetKitState {
  /** The app group. Null until the app writes to it, while widgets show their placeholders. */
  snapshot: WidgetSnapshot | null;
  /** The value chosen in the symbol picker of every widget that has one. */
  pickedSymbol: string;
}

export interface FakeWidgetService extends WidgetService {
  state: StoreApi<WidgetKitState>;
}

export function createFakeWidgetService(): FakeWidgetService {
  const state = createStore<WidgetKitState>(() => ({
    snapshot: null,
    pickedSymbol: FIRST_TICKER_OPTION.value,
  }));
  return { state, writeSnapshot: (snapshot) => state.setState({ snapshot }) };
}
