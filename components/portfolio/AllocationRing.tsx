import { arc, type PieArcDatum, pie } from "d3-shape";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { AllocationSlice } from "@/core/portfolio/allocation";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useAppTheme } from "@/hooks/useAppTheme";

const RADIUS = 44;
const THICKNESS = 13;

const layOutSlices = pie<AllocationSlice>()
  .value(({ sharePct }) => sharePct)
  .sort(null)
  .padAngle(0.055);

const buildArcPath = arc<PieArcDatum<AllocationSlice>>()
  .innerRadius(RADIUS - THICKNESS)
  .outerRadius(RADIUS)
  .cornerRadius(2.5);

function describeSlice({ tickerId, sharePct }: AllocationSlice): string {
  return `${tickerId ? getDisplaySymbol(tickerId) : "others"} ${Math.round(sharePct)}%`;
}

interface AllocationRingProps {
  slices: AllocationSlice[];
  size?: number;
}

export function AllocationRing({ slices, size = 2 * RADIUS }: AllocationRingProps): ReactElement {
  const { colors, seriesColors } = useAppTheme();
  const description = slices.map(describeSlice).join(", ") || "no prices";
  return (
    <View accessible role="img" aria-label={`Allocation: ${description}`}>
      <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
        {slices.length === 0 && (
          <Circle
            r={RADIUS - THICKNESS / 2}
            fill="none"
            stroke={colors.surfaceVariant}
            strokeWidth={THICKNESS}
          />
        )}
        {layOutSlices(slices).map((slice) => (
          <Path key={slice.index} d={buildArcPath(slice) ?? ""} fill={seriesColors[slice.index]} />
        ))}
      </Svg>
    </View>
  );
}
