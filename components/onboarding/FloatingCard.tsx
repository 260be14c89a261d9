import type { PropsWithChildren, ReactElement } from "react";
import { G, Rect } from "react-native-svg";
import { useAppTheme } from "@/hooks/useAppTheme";

const X = 16;
const WIDTH = 308;
const RADIUS = 24;
/** Stacked translucent outlines form a soft shadow without an SVG filter. */
const SHADOW_SPREADS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

interface FloatingCardProps extends PropsWithChildren {
  y: number;
  height: number;
  color?: string;
}

/** A card, 308 wide, in front of the illustrated phone. Children are positioned relative to it. */
export function FloatingCard({ y, height, color, children }: FloatingCardProps): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <G transform={`translate(${X} ${y})`}>
      {SHADOW_SPREADS.map((spread) => (
        <Rect
          key={spread}
          x={-spread}
          y={6 - spread}
          width={WIDTH + 2 * spread}
          height={height + 2 * spread}
          rx={RADIUS + spread}
          fill={colors.island}
          opacity={0.016 - spread * 0.001}
        />
      ))}
      <Rect
        width={WIDTH}
        height={height}
        rx={RADIUS}
        fill={color ?? colors.elevation.level2}
        stroke={dark ? colors.switchTrack : "none"}
      />
      {children}
    </G>
  );
}
