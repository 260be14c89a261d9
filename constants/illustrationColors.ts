import { BASE_ROLES, type ColorScheme } from "./palettes";

/** The wallpaper of the phone in the onboarding illustrations, from top to bottom. */
export const WALLPAPER_STOPS: Record<ColorScheme, [string, string]> = {
  light: ["#7DB6F7", "#B9ABF2"],
  dark: ["#2461B4", "#4B3A9E"],
};

/** The island is black in both color schemes. */
export const ISLAND_COLORS = {
  text: BASE_ROLES.dark.onSurface,
  secondaryText: BASE_ROLES.dark.onSurfaceVariant,
  gain: BASE_ROLES.dark.gain,
  loss: BASE_ROLES.dark.loss,
  outline: BASE_ROLES.dark.surfaceVariant,
} as const;
