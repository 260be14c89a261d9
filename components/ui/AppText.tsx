import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { getToneColors, type Tone } from "@/constants/tones";
import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TEXT_VARIANTS,
  type TextVariant,
} from "@/constants/typography";
import { useAppTheme } from "@/hooks/useAppTheme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  /** Uses digits of equal width, so that a changing number does not shift. */
  isNumeric?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = "body",
  tone = "default",
  weight,
  isNumeric,
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { color } = getToneColors(useAppTheme(), tone);
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize)}
      {...textProps}
      style={[
        variantStyle,
        { color },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isNumeric && styles.numeric,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  numeric: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
