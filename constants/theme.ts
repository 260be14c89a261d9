import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import {
  BASE_ROLES,
  type ColorScheme,
  type ColorTheme,
  FIXED_ROLES,
  PALETTES,
  SERIES_COLORS,
} from "./palettes";
import { FONT_FAMILIES } from "./typography";

type ExtendedRole = keyof typeof BASE_ROLES.light | keyof typeof FIXED_ROLES | "switchTrackOn";

export interface AppTheme extends MD3Theme {
  colors: MD3Theme["colors"] & Record<ExtendedRole, string>;
  gradient: [string, string];
  seriesColors: readonly string[];
}

const fonts = configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, fontWeight: "400" } });

export function buildTheme(colorTheme: ColorTheme, colorScheme: ColorScheme): AppTheme {
  const paperTheme = colorScheme === "dark" ? MD3DarkTheme : MD3LightTheme;
  const palette = PALETTES[colorTheme];
  const base = BASE_ROLES[colorScheme];
  const { primary, primaryContainer } = palette[colorScheme];
  const raisedSurface = colorScheme === "dark" ? base.surfaceVariant : base.surface;
  return {
    ...paperTheme,
    fonts,
    gradient: palette.gradient,
    seriesColors: SERIES_COLORS[colorScheme],
    colors: {
      ...paperTheme.colors,
      ...base,
      ...FIXED_ROLES,
      ...palette[colorScheme],
      switchTrackOn: palette.switchTrackOn,
      onPrimaryContainer: primary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      inversePrimary: palette.dark.primary,
      onBackground: base.onSurface,
      error: base.loss,
      errorContainer: base.lossContainer,
      surfaceDisabled: base.surfaceVariant,
      onSurfaceDisabled: base.onSurfaceVariant,
      elevation: { ...paperTheme.colors.elevation, level2: raisedSurface },
    },
  };
}
