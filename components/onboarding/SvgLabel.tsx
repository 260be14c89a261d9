import type { ReactElement } from "react";
import { Text } from "react-native-svg";
import { FONT_FAMILIES, type FontWeight } from "@/constants/typography";

interface SvgLabelProps {
  text: string;
  x: number;
  /** The position of the baseline. */
  y: number;
  size: number;
  color: string;
  weight?: FontWeight;
  anchor?: "start" | "middle" | "end";
}

export function SvgLabel({
  text,
  x,
  y,
  size,
  color,
  weight = "semibold",
  anchor = "start",
}: SvgLabelProps): ReactElement {
  return (
    <Text
      x={x}
      y={y}
      fontSize={size}
      fontFamily={FONT_FAMILIES[weight]}
      fill={color}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}
