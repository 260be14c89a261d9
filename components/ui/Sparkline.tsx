import { memo, type ReactElement, useId } from "react";
import Svg, { Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";
import { getToneColors, type Tone } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";
import { getSparklineGeometry } from "./sparklineGeometry";

interface SparklineProps {
  values: number[];
  /** Drawn as a dotted line. */
  baseline: number | null;
  tone: Tone;
  width: number;
  height: number;
}

export const Sparkline = memo(function Sparkline({
  values,
  baseline,
  tone,
  width,
  height,
}: SparklineProps): ReactElement | null {
  const theme = useAppTheme();
  const gradientId = useId();
  const { color } = getToneColors(theme, tone);
  const geometry = getSparklineGeometry(values, baseline, width, height);
  if (!geometry) return null;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.28} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      {geometry.baselineY !== null && (
        <Line
          x1={0}
          x2={width}
          y1={geometry.baselineY}
          y2={geometry.baselineY}
          stroke={theme.colors.outline}
          strokeDasharray="1.5 3"
        />
      )}
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
});
