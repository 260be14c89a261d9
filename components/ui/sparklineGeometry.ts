import { scaleLinear } from "d3-scale";
import { line } from "d3-shape";

/** Keeps the stroke inside the drawing area. */
const INSET = 1.5;

export interface SparklineGeometry {
  linePath: string;
  areaPath: string;
  baselineY: number | null;
}

/** Fits `values` and `baseline` into the area. Returns null for fewer than two values. */
export function getSparklineGeometry(
  values: number[],
  baseline: number | null,
  width: number,
  height: number,
): SparklineGeometry | null {
  if (values.length < 2) return null;
  const fittedValues = baseline === null ? values : [...values, baseline];
  const scaleX = scaleLinear([0, values.length - 1], [0, width - INSET]);
  const scaleY = scaleLinear(
    [Math.min(...fittedValues), Math.max(...fittedValues)],
    [height - INSET, INSET],
  );
  const linePath = line<number>((_, index) => scaleX(index), scaleY).digits(1)(values) ?? "";
  return {
    linePath,
    areaPath: `${linePath}V${height}H0Z`,
    baselineY: baseline === null ? null : scaleY(baseline),
  };
}
