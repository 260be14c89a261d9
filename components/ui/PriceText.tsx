import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  interpolateColor,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { getToneColors } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";
import { AppText, type AppTextProps } from "./AppText";

const TINT_DURATION_MS = 600;
/** A full tint on every tick would compete with the color of the daily change. */
const TINT_STRENGTH = 0.55;

const AnimatedAppText = Animated.createAnimatedComponent(AppText);

interface PriceTextProps extends AppTextProps {
  /** The value behind the text. The text tints briefly when it changes. */
  price: number;
}

export function PriceText({
  price,
  tone = "default",
  style,
  ...textProps
}: PriceTextProps): ReactElement {
  const theme = useAppTheme();
  const { gain, loss } = theme.colors;
  const { color } = getToneColors(theme, tone);
  const previousPrice = useRef(price);
  // From 1 (rose) or -1 (fell), the value decays to 0.
  const tint = useSharedValue(0);

  useEffect(() => {
    const sign = Math.sign(price - previousPrice.current);
    previousPrice.current = price;
    if (!sign) return;
    tint.set(
      withSequence(
        withTiming(sign, { duration: 0 }),
        withTiming(0, { duration: TINT_DURATION_MS, easing: Easing.out(Easing.quad) }),
      ),
    );
  }, [price, tint]);

  const tintStyle = useAnimatedStyle(() => ({
    color: interpolateColor(tint.get() * TINT_STRENGTH, [-1, 0, 1], [loss, color, gain]),
  }));

  return (
    <AnimatedAppText
      isNumeric
      numberOfLines={1}
      adjustsFontSizeToFit
      {...textProps}
      style={[styles.text, style, tintStyle]}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: "100%" },
});
