import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

import { getToneColors, type Tone } from "@/constants/tones";
import { useAppTheme } from "@/hooks/useAppTheme";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ICON_FONT_ASSETS = MaterialCommunityIcons.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

export function Icon({ name, size = 22, tone = "default", color }: IconProps): ReactElement {
  const toneColors = getToneColors(useAppTheme(), tone);
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? toneColors.color} />
  );
}
