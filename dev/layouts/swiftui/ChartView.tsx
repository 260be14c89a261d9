import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Line, Polygon, Polyline } from "react-native-svg";
import type { Size } from "./box";
import type { ChartProps } from "./layoutNode";

interface ChartViewProps extends Size {
  chart: ChartProps;
}

/** Draws a Swift Charts line or area chart whose x runs from 0 to 1 and whose y starts at 0. */
export function ChartView({ chart, width, height }: ChartViewProps): ReactElement {
  const { data = [], referenceLines = [], lineStyle, areaStyle, ruleStyle } = chart;
  const maxY = Math.max(...[...data, ...referenceLines].map(({ y }) => y));
  const scaleY = (y: number): number => height * (1 - y / maxY);
  const points = data.map(({ x, y }) => `${x * width},${scaleY(y)}`).join(" ");
  return (
    <Svg width={width} height={height} style={styles.chart}>
      {referenceLines.map(({ x, y, color }) => (
        <Line
          key={x}
          x2={width}
          y1={scaleY(y)}
          y2={scaleY(y)}
          stroke={color}
          strokeWidth={ruleStyle?.lineWidth}
          strokeDasharray={ruleStyle?.dashArray}
        />
      ))}
      {chart.type === "area" ? (
        <Polygon points={`0,${height} ${points} ${width},${height}`} fill={areaStyle?.color} />
      ) : (
        <Polyline
          points={points}
          fill="none"
          stroke={lineStyle?.color}
          strokeWidth={lineStyle?.width}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({ chart: { overflow: "visible" } });
