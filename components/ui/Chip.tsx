import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { getToneColors } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip an option that is on or off. Without it, the chip is a button. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const isOption = isSelected !== undefined;
  const optionTone = isSelected ? "primary" : "muted";
  const tone = isOption ? optionTone : "default";
  const { color, backgroundColor } = getToneColors(useAppTheme(), tone);
  // In some themes the two backgrounds are too alike to show the selection alone.
  const borderColor = isSelected ? color : backgroundColor;
  return (
    <Touchable
      role={isOption ? "checkbox" : "button"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, icon && styles.chipWithIcon, { backgroundColor, borderColor }]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps extends PropsWithChildren {
  isCentered?: boolean;
}

export function ChipGroup({ isCentered, children }: ChipGroupProps): ReactElement {
  return <View style={[styles.group, isCentered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    borderRadius: 17,
    borderWidth: 1,
    paddingHorizontal: 12,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
  },
  chipWithIcon: { paddingLeft: 7, paddingRight: 11 },
  label: { fontSize: 14, flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  centered: { justifyContent: "center" },
});
