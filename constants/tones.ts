import type { Direction } from "@/core/format/formatChange";
import type { AppTheme } from "./theme";

export type Tone = "default" | "muted" | "primary" | "gain" | "loss" | "warning";

export const TONE_BY_DIRECTION: Record<Direction, Tone> = {
  up: "gain",
  down: "loss",
  flat: "muted",
};

/** Returns the text color of `tone` and the container color that it is legible on. */
export function getToneColors(
  { colors }: AppTheme,
  tone: Tone,
): { color: string; backgroundColor: string } {
  switch (tone) {
    case "default":
      return { color: colors.onSurface, backgroundColor: colors.surfaceVariant };
    case "muted":
      return { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceVariant };
    default:
      return { color: colors[tone], backgroundColor: colors[`${tone}Container`] };
  }
}
