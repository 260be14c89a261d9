import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/ui/Touchable";
import { SCREEN_MARGIN } from "@/constants/layout";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useRuntime } from "@/hooks/useRuntime";
import { setOnIsland } from "@/stores/watchlist/setOnIsland";

interface IslandToggleProps {
  tickerId: string;
  onIsland: boolean;
}

/** A switch in the shape of the island. */
export function IslandToggle({ tickerId, onIsland }: IslandToggleProps): ReactElement {
  const runtime = useRuntime();
  const { colors } = useAppTheme();
  const pillColors = onIsland
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <Touchable
      role="switch"
      aria-checked={onIsland}
      aria-label={`${getDisplaySymbol(tickerId)} on island`}
      onPress={() => setOnIsland(runtime, tickerId, !onIsland)}
      style={styles.target}
    >
      <View style={[styles.pill, pillColors]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center", paddingLeft: SCREEN_MARGIN, paddingRight: 14 },
  pill: { width: 26, height: 14, borderRadius: 7, borderWidth: 1.5 },
});
