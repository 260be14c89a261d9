import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import type { ChartCandle } from "@/core/chart/chartCandle";
import type { ChartLayout } from "@/core/chart/chartLayout";
import { type ChartNumberFormat, formatChartPrice } from "@/core/chart/chartText";
import { useAppTheme } from "@/hooks/useAppTheme";
import { PriceTag } from "./PriceTag";

const DOT_SIZE = 12;

/** The candle under the crosshair, and the position of its close. */
export interface CrosshairTarget {
  candle: ChartCandle;
  x: number;
  y: number;
}

interface CrosshairProps {
  target: DerivedValue<CrosshairTarget | null>;
  layout: ChartLayout;
  numberFormat: ChartNumberFormat;
}

/** Consists of views that move by transforms, so that the SVG below is not drawn again. */
export const Crosshair = memo(function Crosshair({
  target,
  layout,
  numberFormat,
}: CrosshairProps): ReactElement {
  const { colors } = useAppTheme();
  const x = useDerivedValue(() => target.get()?.x ?? 0);
  const y = useDerivedValue(() => target.get()?.y ?? 0);
  const priceText = useDerivedValue(() => {
    const candle = target.get()?.candle;
    return candle ? formatChartPrice(candle.close, numberFormat) : "";
  });

  const visibilityStyle = useAnimatedStyle(() => ({ opacity: target.get() ? 1 : 0 }));
  const verticalStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  const horizontalStyle = useAnimatedStyle(() => ({ transform: [{ translateY: y.get() }] }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));

  const backgroundColor = colors.onSurfaceVariant;
  const dotColors = { backgroundColor: colors.onSurface, borderColor: colors.background };
  return (
    <Animated.View testID="chart-crosshair" style={[StyleSheet.absoluteFill, visibilityStyle]}>
      <Animated.View
        style={[styles.vertical, { backgroundColor, height: layout.plotHeight }, verticalStyle]}
      />
      <Animated.View style={[styles.horizontal, { backgroundColor }, horizontalStyle]} />
      <Animated.View style={[styles.dot, dotColors, dotStyle]} />
      <PriceTag
        testID="chart-crosshair-price"
        text={priceText}
        y={y}
        backgroundColor={colors.onSurface}
        layout={layout}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  vertical: { position: "absolute", top: 0, left: -0.5, width: 1 },
  horizontal: { position: "absolute", top: -0.5, left: 0, right: 0, height: 1, opacity: 0.5 },
  dot: {
    position: "absolute",
    top: -DOT_SIZE / 2,
    left: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
});
