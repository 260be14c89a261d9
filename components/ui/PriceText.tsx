import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { useAppTheme } from "@/hooks/useAppTheme";
import { AppText, type AppTextProps } from "./AppText";

const TINT_DURATION_MS = 700;

interface PriceTextProps extends AppTextProps {
  /** The value behind the text. The text tints briefly when it changes. */
  price: number;
}

export function PriceText({ price, ...textProps }: PriceTextProps): ReactElement {
  const { gainContainer, lossContainer } = useAppTheme().colors;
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
        withTiming(0, { duration: TINT_DURATION_MS }),
      ),
    );
  }, [price, tint]);

  const tintStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(tint.get()),
    backgroundColor: tint.get() > 0 ? gainContainer : lossContainer,
  }));

  return (
    <View style={styles.container}>
      <Animated.View style={[styles.tint, tintStyle]} />
      <AppText isNumeric numberOfLines={1} adjustsFontSizeToFit {...textProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: "100%" },
  tint: { position: "absolute", top: 0, bottom: 0, left: -4, right: -4, borderRadius: 6 },
});
