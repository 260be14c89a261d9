import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import { buildPriceLabels } from "@/core/chart/axisLabels";
import { CHART_HEIGHT, type ChartLayout } from "@/core/chart/chartLayout";
import { type ChartNumberFormat, formatChartPrice } from "@/core/chart/chartText";
import { getPriceY } from "@/core/chart/priceScale";
import { clampValue, getCandleX, getIndexAtX } from "@/core/chart/viewport";
import { AxisLabels } from "./AxisLabels";
import { CandleLayer } from "./CandleLayer";
import { CandleReadout } from "./CandleReadout";
import { ChartGestures } from "./ChartGestures";
import { Crosshair, type CrosshairTarget } from "./Crosshair";
import { PriceTag } from "./PriceTag";
import type { ChartModel } from "./useChartModel";

interface ChartViewProps {
  model: ChartModel;
  layout: ChartLayout;
  numberFormat: ChartNumberFormat;
  lastPriceColor: string;
}

/** Everything visible. It reads `model` on the UI thread, so no price or gesture renders it. */
export const ChartView = memo(function ChartView({
  model,
  layout,
  numberFormat,
  lastPriceColor,
}: ChartViewProps): ReactElement {
  const { candles, viewport, priceRange, crosshairX } = model;
  const { plotWidth, priceTop, priceBottom } = layout;

  const priceLabels = useDerivedValue(() =>
    buildPriceLabels(priceRange.get(), numberFormat, layout),
  );
  const lastPrice = useDerivedValue(() => candles.get()[0]?.close ?? 0);
  const lastPriceText = useDerivedValue(() => formatChartPrice(lastPrice.get(), numberFormat));
  // Outside the visible range, the tag stays at the nearer end of the axis.
  const lastPriceY = useDerivedValue(() =>
    clampValue(getPriceY(lastPrice.get(), priceRange.get(), layout), priceTop, priceBottom),
  );

  const target = useDerivedValue((): CrosshairTarget | null => {
    const x = crosshairX.get();
    if (x === null) return null;
    const index = Math.min(getIndexAtX(x, viewport.get(), plotWidth), candles.get().length - 1);
    const candle = candles.get()[index];
    if (!candle) return null;
    const y = getPriceY(candle.close, priceRange.get(), layout);
    return { candle, x: getCandleX(index, viewport.get(), plotWidth), y };
  });
  // Without the crosshair, the readout shows the newest visible candle.
  const readoutCandle = useDerivedValue(
    () =>
      target.get()?.candle ??
      candles.get()[Math.round(viewport.get().scrollOffset)] ??
      candles.get().at(-1),
  );
  const tagPositions = useDerivedValue(() => [
    lastPriceY.get(),
    target.get()?.y ?? lastPriceY.get(),
  ]);

  return (
    <>
      <CandleReadout
        candle={readoutCandle}
        numberFormat={numberFormat}
        isWrapped={layout.isReadoutWrapped}
      />
      <View aria-hidden testID="chart-plot" style={styles.plot}>
        <CandleLayer
          model={model}
          layout={layout}
          priceLabels={priceLabels}
          lastPriceColor={lastPriceColor}
        />
        <AxisLabels
          model={model}
          layout={layout}
          priceLabels={priceLabels}
          tagPositions={tagPositions}
        />
        <PriceTag
          testID="chart-last-price"
          text={lastPriceText}
          y={lastPriceY}
          backgroundColor={lastPriceColor}
          layout={layout}
        />
        <Crosshair target={target} layout={layout} numberFormat={numberFormat} />
        <ChartGestures model={model} plotWidth={plotWidth} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT },
});
