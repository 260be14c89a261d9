import { Stack } from "expo-router/stack";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { ScreenPortalScope } from "@/components/ui/ScreenPortal";
import { useLimitPaywall } from "@/hooks/useLimitPaywall";
import { useNotificationRouting } from "@/hooks/useNotificationRouting";
import { useStores } from "@/hooks/useRuntime";
import { WriteErrorBanner } from "./WriteErrorBanner";

// A native modal would cover toasts, sheets and dialogs, which are drawn in the root view.
const SLIDE_UP_OPTIONS = { animation: "slide_from_bottom", animationDuration: 260 } as const;
const FADE_OPTIONS = { animation: "fade" } as const;

export function RootStack(): ReactElement {
  const isOnboarded = useStore(useStores().onboarding, (state) => state.isComplete);
  useNotificationRouting();
  useLimitPaywall();
  return (
    <>
      <Stack
        screenLayout={({ children }) => <ScreenPortalScope>{children}</ScreenPortalScope>}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" options={FADE_OPTIONS} />
          <Stack.Screen name="search" options={SLIDE_UP_OPTIONS} />
          <Stack.Screen name="paywall" options={SLIDE_UP_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="(onboarding)/welcome" options={FADE_OPTIONS} />
        </Stack.Protected>
      </Stack>
      <WriteErrorBanner />
    </>
  );
}
