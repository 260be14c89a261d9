import { memo, type ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import Animated, { type DerivedValue, useDerivedValue } from "react-native-reanimated";
import { FONT_FAMILIES } from "@/constants/typography";
import type { ChartCandle } from "@/core/chart/chartCandle";
import {
  READOUT_FONT_SIZE,
  READOUT_HEIGHT,
  READOUT_MAX_FONT_SCALE,
} from "@/core/chart/chartLayout";
import {
  type ChartNumberFormat,
  formatCandleTime,
  formatChartPrice,
  formatVolume,
} from "@/core/chart/chartText";
import { useAppTheme } from "@/hooks/useAppTheme";

const PRICE_FIELDS = ["open", "high", "low", "close"] as const;

interface CandleReadoutProps {
  candle: DerivedValue<ChartCandle | undefined>;
  numberFormat: ChartNumberFormat;
  isWrapped: boolean;
}

/** The values of one candle. VoiceOver gets them from the chart instead. */
export const CandleReadout = memo(function CandleReadout({
  candle,
  numberFormat,
  isWrapped,
}: CandleReadoutProps): ReactElement {
  const color = useAppTheme().colors.onSurfaceVariant;
  const timeText = useDerivedValue(() => formatCandleTime(candle.get()?.localTime ?? 0));
  const volumeText = useDerivedValue(() => {
    const volume = candle.get()?.volume;
    return volume ? `Vol ${formatVolume(volume, numberFormat)}` : "";
  });
  const textProps = {
    maxFontSizeMultiplier: READOUT_MAX_FONT_SCALE,
    style: [styles.text, { color }],
  };
  return (
    <View aria-hidden testID="chart-readout" style={styles.readout}>
      <View style={styles.row}>
        <Animated.Text testID="chart-readout-time" {...textProps}>
          {timeText}
        </Animated.Text>
        <Animated.Text {...textProps}>{volumeText}</Animated.Text>
      </View>
      <View style={[styles.row, isWrapped && styles.wrappedRow]}>
        {PRICE_FIELDS.map((field) => (
          <Text
            key={field}
            numberOfLines={1}
            maxFontSizeMultiplier={READOUT_MAX_FONT_SCALE}
            style={[styles.text, { color }, isWrapped && styles.wrappedPrice]}
          >
            {`${field.charAt(0).toUpperCase()} `}
            <PriceValue candle={candle} field={field} numberFormat={numberFormat} />
          </Text>
        ))}
      </View>
    </View>
  );
});

interface PriceValueProps extends Omit<CandleReadoutProps, "isWrapped"> {
  field: (typeof PRICE_FIELDS)[number];
}

function PriceValue({ candle, field, numberFormat }: PriceValueProps): ReactElement {
  const color = useAppTheme().colors.onSurface;
  const text = useDerivedValue(() => formatChartPrice(candle.get()?.[field] ?? 0, numberFormat));
  return <Animated.Text style={[styles.price, { color }]}>{text}</Animated.Text>;
}

const styles = StyleSheet.create({
  readout: { minHeight: READOUT_HEIGHT },
  row: { flexDirection: "row", justifyContent: "space-between" },
  wrappedRow: { flexWrap: "wrap" },
  wrappedPrice: { width: "50%" },
  text: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: READOUT_FONT_SIZE,
    lineHeight: 17,
    fontVariant: ["tabular-nums"],
  },
  price: { fontFamily: FONT_FAMILIES.semibold },
});
