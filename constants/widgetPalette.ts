import type { WidgetColors, WidgetPalette } from "../core/widgets/widgetProps";
import { BASE_ROLES, type ColorScheme, type ColorTheme, PALETTES } from "./palettes";

// Tinted and vibrant rendering discard hue, so these colors differ only in opacity.
const MONOCHROME_CHANGE = { text: "#FFFFFF", container: "#FFFFFF2E" };
const MONOCHROME: WidgetColors = {
  background: ["#00000000", "#00000000"],
  text: "#FFFFFF",
  secondary: "#FFFFFFB8",
  accent: "#FFFFFFB8",
  separator: "#FFFFFF2E",
  byDirection: { up: MONOCHROME_CHANGE, down: MONOCHROME_CHANGE, flat: MONOCHROME_CHANGE },
  dimmedChange: MONOCHROME_CHANGE,
};

function getWidgetColors(colorTheme: ColorTheme, colorScheme: ColorScheme): WidgetColors {
  const base = BASE_ROLES[colorScheme];
  const { primary, primaryContainer } = PALETTES[colorTheme][colorScheme];
  // Opaque dark containers clash with the tinted background.
  const isDark = colorScheme === "dark";
  return {
    background: [primaryContainer, base.surface],
    text: base.onSurface,
    secondary: base.onSurfaceVariant,
    accent: primary,
    separator: base.outlineVariant,
    byDirection: {
      up: { text: base.gain, container: isDark ? `${base.gain}26` : base.gainContainer },
      down: { text: base.loss, container: isDark ? `${base.loss}26` : base.lossContainer },
      flat: { text: base.onSurfaceVariant, container: base.surfaceVariant },
    },
    dimmedChange: { text: base.onSurface, container: base.surfaceVariant },
  };
}

export function getWidgetPalette(colorTheme: ColorTheme): WidgetPalette {
  return {
    light: getWidgetColors(colorTheme, "light"),
    dark: getWidgetColors(colorTheme, "dark"),
    monochrome: MONOCHROME,
  };
}
