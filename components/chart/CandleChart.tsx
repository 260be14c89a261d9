import { type ReactElement, useMemo } from "react";
import { useWindowDimensions, View } from "react-native";
import { getToneColors, type Tone } from "@/constants/tones";
import type { GetTzOffsetMin } from "@/core/chart/chartCandle";
import { buildChartLayout } from "@/core/chart/chartLayout";
import { buildChartNumberFormat, formatFixed } from "@/core/chart/chartText";
import { DEFAULT_VISIBLE_COUNT } from "@/core/chart/viewport";
import { getPriceNumberFormat, type PriceFormatOptions } from "@/core/format/formatPrice";
import type { Candle } from "@/core/prices/candle";
import { useAppTheme } from "@/hooks/useAppTheme";
import { CandleStepper } from "./CandleStepper";
import { ChartView } from "./ChartView";
import { LatestButton } from "./LatestButton";
import { useChartModel } from "./useChartModel";

export interface CandleChartProps {
  /** The name that VoiceOver reads. */
  label: string;
  /** Oldest first. Pass the same array while only `lastCandle` changes. */
  completedCandles: Candle[];
  lastCandle: Candle;
  width: number;
  priceFormat: PriceFormatOptions;
  lastPriceTone: Tone;
  getTzOffsetMin: GetTzOffsetMin;
  initialVisibleCount?: number;
}

export function CandleChart({
  label,
  completedCandles,
  lastCandle,
  width,
  priceFormat,
  lastPriceTone,
  getTzOffsetMin,
  initialVisibleCount = DEFAULT_VISIBLE_COUNT,
}: CandleChartProps): ReactElement {
  const lastPriceColor = getToneColors(useAppTheme(), lastPriceTone).color;
  const { fontScale, scale: pixelRatio } = useWindowDimensions();

  const { locale, minFractionDigits, maxFractionDigits } = getPriceNumberFormat(
    lastCandle.close,
    priceFormat,
  );
  const numberFormat = useMemo(
    () => buildChartNumberFormat(locale, minFractionDigits, maxFractionDigits),
    [locale, minFractionDigits, maxFractionDigits],
  );

  // With zeros for digits, the text changes only when its width does.
  const priceText = formatFixed(lastCandle.close, maxFractionDigits, numberFormat);
  const pricePattern = priceText.replace(/\d/g, "0");
  const hasVolume =
    Boolean(lastCandle.volume) ||
    completedCandles.slice(-DEFAULT_VISIBLE_COUNT).some(({ volume }) => volume);
  const layout = useMemo(
    () => buildChartLayout({ width, pricePattern, hasVolume, fontScale, pixelRatio }),
    [width, pricePattern, hasVolume, fontScale, pixelRatio],
  );

  const series = { completedCandles, lastCandle, getTzOffsetMin };
  const model = useChartModel({
    ...series,
    initialVisibleCount,
    fractionDigits: maxFractionDigits,
  });

  return (
    <View style={{ width }}>
      <CandleStepper
        {...series}
        label={label}
        model={model}
        plotWidth={layout.plotWidth}
        priceFormat={priceFormat}
      >
        <ChartView
          model={model}
          layout={layout}
          numberFormat={numberFormat}
          lastPriceColor={lastPriceColor}
        />
      </CandleStepper>
      <LatestButton model={model} layout={layout} />
    </View>
  );
}
