import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Fragment, type ReactElement } from "react";
import { type AppHost, AppHostContext } from "@/components/shell/AppProviders";
import { RuntimeContext } from "@/hooks/useRuntime";
import type { Services } from "@/services/services";
import { createRuntime } from "@/stores/runtime";
import { startApp } from "@/stores/startApp";
import { refreshInBackground } from "@/stores/widgets/refreshInBackground";

/** Starts the app on `services`. `Host` surrounds the UI inside the router's own providers. */
export function registerApp(services: Services, Host: AppHost = Fragment): void {
  const runtime = createRuntime(services);
  services.backgroundTask.defineRefreshTask(() => refreshInBackground(runtime));
  startApp(runtime);
  preventAutoHideAsync();

  function App(): ReactElement {
    return (
      <RuntimeContext value={runtime}>
        <AppHostContext value={Host}>
          <ExpoRoot context={require.context("./app")} />
        </AppHostContext>
      </RuntimeContext>
    );
  }

  registerRootComponent(App);
}
