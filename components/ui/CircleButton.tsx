import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { getToneColors, type Tone } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface CircleButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** The visible diameter. The touch target is always 44 pt. */
  size?: number;
}

export function CircleButton({
  icon,
  label,
  onPress,
  tone = "default",
  size = 40,
}: CircleButtonProps): ReactElement {
  const { backgroundColor } = getToneColors(useAppTheme(), tone);
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.centered, styles.target]}>
      <View style={[styles.centered, shape, { backgroundColor }]}>
        <Icon name={icon} tone={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: "center", justifyContent: "center" },
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
});
