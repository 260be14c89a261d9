import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
} from "react-native-reanimated";
import { FONT_FAMILIES } from "@/constants/typography";
import { type AxisLabel, buildTimeLabels, getMaxTimeLabelCount } from "@/core/chart/axisLabels";
import { type ChartLayout, TAG_PADDING } from "@/core/chart/chartLayout";
import { MAX_PRICE_TICKS } from "@/core/chart/priceScale";
import { clampValue } from "@/core/chart/viewport";
import { useAppTheme } from "@/hooks/useAppTheme";
import type { ChartModel } from "./useChartModel";

interface AxisLabelsProps {
  model: ChartModel;
  layout: ChartLayout;
  priceLabels: DerivedValue<AxisLabel[]>;
  /** The centers of the tags on the price axis. They hide the labels that they touch. */
  tagPositions: DerivedValue<number[]>;
}

/** A fixed pool of texts, whose content and position the UI thread sets. */
export const AxisLabels = memo(function AxisLabels({
  model,
  layout,
  priceLabels,
  tagPositions,
}: AxisLabelsProps): ReactElement {
  const { candles, viewport } = model;
  const timeLabels = useDerivedValue(() => buildTimeLabels(candles.get(), viewport.get(), layout));
  const priceSlots = Array.from({ length: MAX_PRICE_TICKS }, (_, slot) => slot);
  const timeSlots = Array.from({ length: getMaxTimeLabelCount(layout) }, (_, slot) => slot);
  return (
    <>
      <View testID="chart-price-axis" style={[styles.priceAxis, { width: layout.axisWidth }]}>
        {priceSlots.map((slot) => (
          <PriceLabel
            key={slot}
            slot={slot}
            labels={priceLabels}
            layout={layout}
            tagPositions={tagPositions}
          />
        ))}
      </View>
      <View testID="chart-time-axis" style={[styles.timeAxis, { height: layout.labelHeight }]}>
        {timeSlots.map((slot) => (
          <TimeLabel key={slot} slot={slot} labels={timeLabels} layout={layout} />
        ))}
      </View>
    </>
  );
});

interface LabelProps {
  slot: number;
  labels: DerivedValue<AxisLabel[]>;
  layout: ChartLayout;
}

function PriceLabel({
  slot,
  labels,
  layout,
  tagPositions,
}: LabelProps & Pick<AxisLabelsProps, "tagPositions">): ReactElement {
  const color = useAppTheme().colors.onSurfaceVariant;
  const { fontSize, labelHeight } = layout;
  const text = useDerivedValue(() => labels.get()[slot]?.text ?? "");
  const positionStyle = useAnimatedStyle(() => {
    const y = labels.get()[slot]?.position ?? 0;
    const isCovered = tagPositions.get().some((tagY) => Math.abs(tagY - y) < labelHeight - 3);
    return { opacity: isCovered ? 0 : 1, transform: [{ translateY: y - labelHeight / 2 }] };
  });
  const textStyle = { color, fontSize, lineHeight: labelHeight };
  return (
    <Animated.Text
      allowFontScaling={false}
      style={[styles.label, styles.priceLabel, textStyle, positionStyle]}
    >
      {text}
    </Animated.Text>
  );
}

function TimeLabel({ slot, labels, layout }: LabelProps): ReactElement {
  const color = useAppTheme().colors.onSurfaceVariant;
  const { fontSize, labelHeight, timeLabelWidth: width } = layout;
  const text = useDerivedValue(() => labels.get()[slot]?.text ?? "");
  const positionStyle = useAnimatedStyle(() => {
    const x = labels.get()[slot]?.position ?? 0;
    // A label fades out before it crosses the left edge.
    const opacity = clampValue((x - fontSize) / (fontSize / 2), 0, 1);
    return { opacity, transform: [{ translateX: x - width / 2 }] };
  });
  const textStyle = { color, fontSize, lineHeight: labelHeight, width };
  return (
    <Animated.Text
      allowFontScaling={false}
      style={[styles.label, styles.timeLabel, textStyle, positionStyle]}
    >
      {text}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  priceAxis: { position: "absolute", top: 0, right: 0, bottom: 0 },
  timeAxis: { position: "absolute", left: 0, right: 0, bottom: 0 },
  label: {
    position: "absolute",
    top: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontVariant: ["tabular-nums"],
  },
  // The box extends over the plot, so that a label with one more digit does not wrap.
  priceLabel: { left: -24, right: TAG_PADDING, textAlign: "right" },
  timeLabel: { left: 0, textAlign: "center" },
});
