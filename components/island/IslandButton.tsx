import { type ComponentProps, type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import type { IslandPhase } from "@/core/island/getIslandPhase";
import { useStartIsland } from "@/hooks/useIsland";
import { useRuntime } from "@/hooks/useRuntime";

const DOUBLE_TAP_MS = 500;

interface IslandButtonProps {
  phase: IslandPhase;
}

function useButtonProps(phase: IslandPhase): ComponentProps<typeof Button> {
  const { services, stores } = useRuntime();
  const startIsland = useStartIsland();
  switch (phase) {
    case "off":
    case "limitReached":
      return {
        label: "Start",
        accessibilityLabel: "Start Island",
        icon: phase === "off" ? "play" : "lock",
        onPress: startIsland,
      };
    case "checking":
    case "ended":
      return {
        label: "Restart island",
        icon: "refresh",
        isLoading: phase === "checking",
        onPress: startIsland,
      };
    case "disabled":
      return { label: "Open Settings", mode: "tonal", onPress: services.device.openSystemSettings };
    default:
      return {
        label: "Stop",
        accessibilityLabel: "Stop Island",
        icon: "stop",
        mode: "tonal",
        onPress: () => stores.islandSession.dispatchEvent({ type: "stopped" }),
      };
  }
}

/** Start turns into Stop under the finger, so the second tap of a double tap is ignored. */
export function IslandButton({ phase }: IslandButtonProps): ReactElement {
  const { onPress, ...buttonProps } = useButtonProps(phase);
  const [isIgnoringTaps, setIsIgnoringTaps] = useState(false);

  useEffect(() => {
    if (!isIgnoringTaps) return;
    const timer = setTimeout(() => setIsIgnoringTaps(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isIgnoringTaps]);

  function handlePress(): void {
    setIsIgnoringTaps(true);
    onPress();
  }

  return (
    <View style={isIgnoringTaps && styles.inert}>
      <Button {...buttonProps} isCompact onPress={handlePress} />
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
});
