import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getToneColors, type Tone } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";
import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ name, size = 32, tone = "primary" }: IconTileProps): ReactElement {
  const { backgroundColor } = getToneColors(useAppTheme(), tone);
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.56)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
