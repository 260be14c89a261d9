import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useStore } from "zustand";
import { ICON_FONT_ASSETS } from "@/components/ui/Icon";
import { FONT_ASSETS } from "@/constants/typography";
import { useStores } from "@/hooks/useRuntime";
import { ErrorScreen } from "./ErrorScreen";
import { UnreadableDataScreen } from "./UnreadableDataScreen";

/** Holds the splash screen until the fonts and the stored data have loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const [hasFonts, fontError] = useFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS });
  const { startup } = useStores();
  const state = useStore(startup);
  const isLoading = state.status === "loading" || (!hasFonts && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === "unreadable") {
    return <UnreadableDataScreen entries={state.entries} onDiscarded={startup.retryStartup} />;
  }
  if (state.status === "storageFailed") {
    return (
      <ErrorScreen
        title="Couldn't open your data"
        message="Nothing has been changed. Check that your phone has free storage, then try again."
        onRetry={startup.retryStartup}
      />
    );
  }
  return children;
}
