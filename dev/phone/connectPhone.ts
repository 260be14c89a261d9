import { router } from "expo-router";
import { filter, firstValueFrom, map, repeat, retry, share } from "rxjs";
import { webSocket } from "rxjs/webSocket";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";
import { URL_SCHEME } from "@/core/deepLinks";
import type { ServerEvent, ServerState } from "@/dev/protocol";
import { createPrefixedStorage } from "./prefixedStorage";
import { INITIAL_PHONE_STATE, type PhoneState, type SimulatedPhone } from "./simulatedPhone";

const RECONNECT_OPTIONS = { delay: 1000 };

/** Creates the simulated phone and connects it to the development server. */
export function connectPhone(gatewayUrl: string, controlUrl: string): SimulatedPhone {
  const systemStorage = createPrefixedStorage("system:");
  const server = createStore<{ state: ServerState | null }>(() => ({ state: null }));
  const state = createStore<PhoneState>()(
    persist(() => INITIAL_PHONE_STATE, {
      name: "phone",
      storage: createJSONStorage(() => systemStorage),
      partialize: ({ modelId, tzOffsetMin }) => ({ modelId, tzOffsetMin }),
    }),
  );

  const events$ = webSocket<ServerEvent>(`${controlUrl.replace("http", "ws")}/events`).pipe(
    retry(RECONNECT_OPTIONS),
    repeat(RECONNECT_OPTIONS),
    share(),
  );
  events$.pipe(filter((event) => event.type === "state")).subscribe((event) => {
    state.setState({ isAirplaneMode: event.state.isAirplaneMode });
    server.setState({ state: event.state });
  });

  const appStorage = createPrefixedStorage("app:");
  const connection = firstValueFrom(events$.pipe(filter((event) => event.type === "state")));

  return {
    state,
    server,
    systemStorage,
    // The app starts once it has read its data, which must not be before it has the shared clock.
    appStorage: { ...appStorage, getItem: (key) => connection.then(() => appStorage.getItem(key)) },
    gatewayUrl,
    clock: { getNowMs: () => Date.now() + (server.getState().state?.clockOffsetMs ?? 0) },
    pushes$: events$.pipe(
      filter((event) => event.type === "push"),
      filter(() => !state.getState().isAirplaneMode),
      map((event) => event.push),
    ),
    async sendControl(path, body = {}) {
      const response = await fetch(`${controlUrl}/control/${path}`, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(body),
      });
      if (!response.ok) throw new Error(`control ${path} returned status ${response.status}`);
    },
    openApp(url) {
      state.setState({ screen: "app" });
      if (url) router.navigate(url.replace(`${URL_SCHEME}:/`, ""));
    },
  };
}
