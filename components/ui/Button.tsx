import type { ReactElement } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { BUTTON_HEIGHT, CONTROL_RADIUS, MIN_TOUCH_SIZE } from "@/constants/layout";
import type { AppTheme } from "@/constants/theme";
import { getToneColors } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ButtonMode = "filled" | "tonal" | "text" | "destructive";

interface ButtonProps {
  label: string;
  onPress: () => void;
  mode?: ButtonMode;
  icon?: IconName;
  /** A 44 pt pill, for use inside cards and rows. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  color: string;
  backgroundColor?: string;
}

function getDisabledColors(theme: AppTheme, mode: ButtonMode): ButtonColors {
  const mutedColors = getToneColors(theme, "muted");
  return mode === "text" ? { color: mutedColors.color } : mutedColors;
}

function getModeColors(theme: AppTheme, mode: ButtonMode): ButtonColors {
  switch (mode) {
    case "filled":
      return { color: theme.colors.onPrimary, backgroundColor: theme.colors.primary };
    case "tonal":
      return getToneColors(theme, "primary");
    case "destructive":
      return getToneColors(theme, "loss");
    case "text":
      return { color: theme.colors.primary };
  }
}

export function Button({
  label,
  onPress,
  mode = "filled",
  icon,
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const theme = useAppTheme();
  const { color, backgroundColor } = isDisabled
    ? getDisabledColors(theme, mode)
    : getModeColors(theme, mode);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor },
        isCompact && styles.compact,
        mode === "text" && styles.text,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText variant="title" isCentered style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: 18,
    paddingVertical: 6,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2, paddingHorizontal: 14 },
  text: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingHorizontal: 4 },
  label: { flexShrink: 1 },
});
