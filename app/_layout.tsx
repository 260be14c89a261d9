import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { AppProviders } from "@/components/shell/AppProviders";
import { ErrorScreen } from "@/components/shell/ErrorScreen";
import { RootStack } from "@/components/shell/RootStack";
import { StartupGate } from "@/components/shell/StartupGate";

// A deep link opens its screen on top of the tabs, so that Back leads to the watchlist.
export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <ErrorScreen
        title="Something went wrong"
        message="Skerry hit an unexpected problem. Your data is safe."
        onRetry={retry}
      />
    </AppProviders>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <StartupGate>
        <RootStack />
      </StartupGate>
    </AppProviders>
  );
}
