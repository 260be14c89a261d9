import { useFocusEffect } from "expo-router";
import { type PropsWithChildren, type ReactElement, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { filter } from "rxjs";
import { ScreenContent } from "@/components/ui/Screen";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useHoldingsVisibility } from "@/hooks/useHoldingsLock";
import { useRuntime } from "@/hooks/useRuntime";
import { authorizeHoldingsAccess } from "@/stores/portfolio/holdingsLock";
import { LockedState } from "./LockedState";

/**
 * Guards the content of a screen, and prompts when the screen or the app comes to the front.
 * Locking unmounts the children, so state that must outlive it belongs above the gate.
 */
export function HoldingsGate({ children }: PropsWithChildren): ReactElement {
  const runtime = useRuntime();
  const { colors } = useAppTheme();
  const visibility = useHoldingsVisibility();

  useFocusEffect(
    useCallback(() => {
      const subscription = runtime.services.device.isActive$
        .pipe(filter(Boolean))
        .subscribe(() => authorizeHoldingsAccess(runtime));
      return () => subscription.unsubscribe();
    }, [runtime]),
  );

  return (
    <View style={styles.gate}>
      {visibility !== "locked" && children}
      {visibility !== "visible" && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <ScreenContent>
            <LockedState />
          </ScreenContent>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gate: { flex: 1 },
});
