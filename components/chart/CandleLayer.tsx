import { memo, type ReactElement } from "react";
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useDerivedValue,
} from "react-native-reanimated";
import Svg, { Path, type PathProps } from "react-native-svg";
import type { AxisLabel } from "@/core/chart/axisLabels";
import { buildCandlePaths, buildRulePath, type CandlePaths } from "@/core/chart/candlePaths";
import type { ChartLayout } from "@/core/chart/chartLayout";
import { getPriceY } from "@/core/chart/priceScale";
import { useAppTheme } from "@/hooks/useAppTheme";
import type { ChartModel } from "./useChartModel";

const AnimatedPath = Animated.createAnimatedComponent(Path);
const VOLUME_OPACITY = 0.28;

type LayerPaths = CandlePaths & { grid: string; lastPrice: string };

interface CandleLayerProps {
  model: ChartModel;
  layout: ChartLayout;
  priceLabels: DerivedValue<AxisLabel[]>;
  lastPriceColor: string;
}

/** Draws the plot as six paths, however many candles are visible. */
export const CandleLayer = memo(function CandleLayer({
  model,
  layout,
  priceLabels,
  lastPriceColor,
}: CandleLayerProps): ReactElement {
  const { gain, loss, outlineVariant } = useAppTheme().colors;
  const { candles, viewport, priceRange } = model;
  const { plotWidth, plotHeight, pixelRatio } = layout;

  const paths = useDerivedValue((): LayerPaths => {
    const range = priceRange.get();
    const lastY = getPriceY(candles.get()[0]?.close ?? 0, range, layout);
    const isLastPriceInRange = lastY >= 0 && lastY <= layout.priceBottom + 1;
    const gridPositions = priceLabels.get().map((label) => label.position);
    return {
      ...buildCandlePaths(candles.get(), viewport.get(), range, layout),
      grid: buildRulePath(gridPositions, layout),
      lastPrice: buildRulePath(isLastPriceInRange ? [lastY] : [], layout),
    };
  });

  return (
    <Svg
      width={plotWidth}
      height={plotHeight}
      viewBox={`0 0 ${plotWidth * pixelRatio} ${plotHeight * pixelRatio}`}
    >
      <LayerPath paths={paths} name="grid" stroke={outlineVariant} strokeWidth={pixelRatio} />
      <LayerPath paths={paths} name="risingVolume" fill={gain} fillOpacity={VOLUME_OPACITY} />
      <LayerPath paths={paths} name="fallingVolume" fill={loss} fillOpacity={VOLUME_OPACITY} />
      <LayerPath
        paths={paths}
        name="lastPrice"
        stroke={lastPriceColor}
        strokeWidth={pixelRatio}
        strokeDasharray={[2 * pixelRatio, 3 * pixelRatio]}
      />
      <LayerPath paths={paths} name="rising" fill={gain} />
      <LayerPath paths={paths} name="falling" fill={loss} />
    </Svg>
  );
});

interface LayerPathProps extends PathProps {
  paths: DerivedValue<LayerPaths>;
  name: keyof LayerPaths;
}

function LayerPath({ paths, name, ...pathProps }: LayerPathProps): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: paths.get()[name] || "M0 0" }));
  return <AnimatedPath testID={`chart-${name}`} animatedProps={animatedProps} {...pathProps} />;
}
