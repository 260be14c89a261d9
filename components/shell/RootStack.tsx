import { Stack } from "expo-router/stack";
import type { ReactElement } from "react";
import { WriteErrorBanner } from "./WriteErrorBanner";

// A native modal would cover toasts, sheets and dialogs, which are drawn in the root view.
const SLIDE_UP_OPTIONS = { animation: "slide_from_bottom", animationDuration: 260 } as const;

export function RootStack(): ReactElement {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="search" options={SLIDE_UP_OPTIONS} />
      </Stack>
      <WriteErrorBanner />
    </>
  );
}
