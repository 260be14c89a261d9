import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { AppProviders } from "@/components/shell/AppProviders";
import { RuntimeContext } from "@/hooks/useRuntime";
import type { Runtime } from "@/stores/runtime";

const IPHONE_METRICS = {
  frame: { x: 0, y: 0, width: 393, height: 852 },
  insets: { top: 59, bottom: 34, left: 0, right: 0 },
};

/** Renders a component inside the app's providers, without the router. */
export function renderWithRuntime(
  element: ReactElement,
  runtime: Runtime,
): ReturnType<typeof render> {
  return render(
    <RuntimeContext value={runtime}>
      <SafeAreaProvider initialMetrics={IPHONE_METRICS}>
        <AppProviders>{element}</AppProviders>
      </SafeAreaProvider>
    </RuntimeContext>,
  );
}
