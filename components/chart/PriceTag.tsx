import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { type DerivedValue, useAnimatedStyle } from "react-native-reanimated";
import { FONT_FAMILIES } from "@/constants/typography";
import { type ChartLayout, TAG_PADDING } from "@/core/chart/chartLayout";
import { useAppTheme } from "@/hooks/useAppTheme";

interface PriceTagProps {
  text: DerivedValue<string>;
  /** The vertical center. */
  y: DerivedValue<number>;
  backgroundColor: string;
  layout: ChartLayout;
  testID: string;
}

/** A price on a colored pill, on the price axis. */
export function PriceTag({
  text,
  y,
  backgroundColor,
  layout,
  testID,
}: PriceTagProps): ReactElement {
  const color = useAppTheme().colors.background;
  const { axisWidth, fontSize, labelHeight } = layout;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: y.get() - labelHeight / 2 }],
  }));
  return (
    <Animated.View
      testID={testID}
      style={[styles.tag, { backgroundColor, minWidth: axisWidth }, positionStyle]}
    >
      <Animated.Text
        allowFontScaling={false}
        style={[styles.text, { color, fontSize, lineHeight: labelHeight }]}
      >
        {text}
      </Animated.Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tag: { position: "absolute", top: 0, right: 0, borderRadius: 6, paddingHorizontal: TAG_PADDING },
  text: { fontFamily: FONT_FAMILIES.semibold, fontVariant: ["tabular-nums"], textAlign: "right" },
});
