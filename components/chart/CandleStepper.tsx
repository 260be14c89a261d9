import { type PropsWithChildren, type ReactElement, useState } from "react";
import { type AccessibilityActionEvent, View } from "react-native";
import { scheduleOnUI } from "react-native-worklets";
import { buildChartCandles, type GetTzOffsetMin } from "@/core/chart/chartCandle";
import { describeCandle } from "@/core/chart/describeCandle";
import { clampValue, getCandleX, revealCandle, zoomViewport } from "@/core/chart/viewport";
import type { PriceFormatOptions } from "@/core/format/formatPrice";
import type { Candle } from "@/core/prices/candle";
import { type ChartModel, getViewport, setViewport } from "./useChartModel";

const PAGE_SIZE = 20;

const ACTIONS = [
  { name: "increment", indexChange: -1, scale: 1 },
  { name: "decrement", indexChange: 1, scale: 1 },
  { name: "pageBack", label: `${PAGE_SIZE} candles earlier`, indexChange: PAGE_SIZE, scale: 1 },
  { name: "pageForward", label: `${PAGE_SIZE} candles later`, indexChange: -PAGE_SIZE, scale: 1 },
  { name: "zoomIn", label: "Zoom in", indexChange: 0, scale: 2 },
  { name: "zoomOut", label: "Zoom out", indexChange: 0, scale: 0.5 },
];
const ACCESSIBILITY_ACTIONS = ACTIONS.map(({ name, label }) => ({ name, label }));

interface CandleStepperProps extends PropsWithChildren {
  label: string;
  model: ChartModel;
  plotWidth: number;
  completedCandles: Candle[];
  lastCandle: Candle;
  priceFormat: PriceFormatOptions;
  getTzOffsetMin: GetTzOffsetMin;
}

function pointAtCandle(model: ChartModel, index: number, scale: number, plotWidth: number): void {
  "worklet";
  const zoom = { scale, focalRatio: 1 };
  const zoomed = zoomViewport(getViewport(model), zoom, model.candleCount.get());
  const viewport = revealCandle(zoomed, index);
  setViewport(model, viewport);
  model.crosshairX.set(getCandleX(index, viewport, plotWidth));
}

/** Makes the chart one adjustable element: VoiceOver's swipes move the crosshair by a candle. */
export function CandleStepper(props: CandleStepperProps): ReactElement {
  const { model, plotWidth, completedCandles, lastCandle, getTzOffsetMin } = props;
  // A time stays on its candle when new ones arrive. Null follows the last candle.
  const [selectedTime, setSelectedTime] = useState<number | null>(null);
  const getCandle = (index: number): Candle =>
    completedCandles[completedCandles.length - index] ?? lastCandle;
  const selectedIndex =
    selectedTime === null
      ? 0
      : completedCandles.length -
        Math.max(
          completedCandles.findLastIndex(({ time }) => time <= selectedTime),
          0,
        );

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const index = clampValue(selectedIndex + action.indexChange, 0, completedCandles.length);
    setSelectedTime(index === 0 ? null : getCandle(index).time);
    scheduleOnUI(pointAtCandle, model, index, action.scale, plotWidth);
  }

  const [candle] = buildChartCandles([getCandle(selectedIndex)], 1, getTzOffsetMin);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={props.label}
      aria-valuetext={candle && describeCandle(candle, props.priceFormat)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
    >
      {props.children}
    </View>
  );
}
