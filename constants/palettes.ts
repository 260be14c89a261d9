export const COLOR_THEMES = ["blue", "teal", "violet", "rose", "amber", "slate"] as const;
export type ColorTheme = (typeof COLOR_THEMES)[number];
export type ColorScheme = "light" | "dark";

export interface PrimaryRoles {
  primary: string;
  onPrimary: string;
  primaryContainer: string;
}

interface Palette extends Record<ColorScheme, PrimaryRoles> {
  /** The color in the theme selector. */
  swatch: string;
  /** A mid tone that contrasts with the white thumb and with the cards of both schemes. */
  switchTrackOn: string;
  /** Stops of the gradient behind promotional content, in both schemes. */
  gradient: [string, string];
}

export const PALETTES: Record<ColorTheme, Palette> = {
  blue: {
    light: { primary: "#1660A6", onPrimary: "#FFFFFF", primaryContainer: "#DBE8FB" },
    dark: { primary: "#A3C9FF", onPrimary: "#06305A", primaryContainer: "#1B3556" },
    swatch: "#5B9DF0",
    switchTrackOn: "#3B82D9",
    gradient: ["#28609F", "#4B3A8E"],
  },
  teal: {
    light: { primary: "#00696E", onPrimary: "#FFFFFF", primaryContainer: "#D2EFF0" },
    dark: { primary: "#7FD8DE", onPrimary: "#00363A", primaryContainer: "#123C40" },
    swatch: "#3DB8B4",
    switchTrackOn: "#16939A",
    gradient: ["#0B6C70", "#23468A"],
  },
  violet: {
    light: { primary: "#6442B8", onPrimary: "#FFFFFF", primaryContainer: "#E9E1FC" },
    dark: { primary: "#CDBCFF", onPrimary: "#2F1670", primaryContainer: "#352A5C" },
    swatch: "#A088F0",
    switchTrackOn: "#8668DE",
    gradient: ["#5E42B0", "#8A2F7E"],
  },
  rose: {
    light: { primary: "#A72B67", onPrimary: "#FFFFFF", primaryContainer: "#FBE0EC" },
    dark: { primary: "#FFB0D0", onPrimary: "#560A31", primaryContainer: "#4F2238" },
    swatch: "#EC86B2",
    switchTrackOn: "#D1548F",
    gradient: ["#A02F68", "#5A3592"],
  },
  amber: {
    light: { primary: "#855300", onPrimary: "#FFFFFF", primaryContainer: "#FBE9C8" },
    dark: { primary: "#F5C26B", onPrimary: "#422A00", primaryContainer: "#453310" },
    swatch: "#E3AC44",
    switchTrackOn: "#B87D14",
    gradient: ["#8F5708", "#8C3348"],
  },
  slate: {
    light: { primary: "#27344A", onPrimary: "#FFFFFF", primaryContainer: "#DDE3ED" },
    dark: { primary: "#DCE3F0", onPrimary: "#1D2736", primaryContainer: "#323B4C" },
    swatch: "#909BAF",
    switchTrackOn: "#748199",
    gradient: ["#4D5B73", "#252E3F"],
  },
};

/** The roles that every color theme shares. */
export const BASE_ROLES = {
  light: {
    background: "#F4F6FA",
    surface: "#FFFFFF",
    surfaceVariant: "#E7EBF2",
    onSurface: "#12161D",
    onSurfaceVariant: "#5B6575",
    outline: "#7C8696",
    outlineVariant: "#E1E6EE",
    inverseSurface: "#1B202B",
    inverseOnSurface: "#F1F3F8",
    backdrop: "rgba(12, 15, 20, 0.45)",
    gain: "#0A7A3D",
    gainContainer: "#DCF3E5",
    loss: "#C42B27",
    lossContainer: "#FCE4E2",
    warning: "#7A4E00",
    warningContainer: "#FDEFD3",
    switchTrack: "#C5CCD8",
    tabBar: "rgba(244, 246, 250, 0.88)",
  },
  dark: {
    background: "#0C0F14",
    surface: "#171B23",
    surfaceVariant: "#232936",
    onSurface: "#F1F3F8",
    onSurfaceVariant: "#98A1B3",
    outline: "#6F798C",
    outlineVariant: "#252B38",
    inverseSurface: "#2F3747",
    inverseOnSurface: "#F1F3F8",
    backdrop: "rgba(0, 0, 0, 0.62)",
    gain: "#3DDC84",
    gainContainer: "#12331F",
    loss: "#FF7A73",
    lossContainer: "#3A1A1B",
    warning: "#FFC861",
    warningContainer: "#362A10",
    switchTrack: "#394152",
    tabBar: "rgba(12, 15, 20, 0.88)",
  },
} as const;

/** Colors that do not follow the color scheme. */
export const FIXED_ROLES = {
  onGradient: "#FFFFFF",
  onGradientVariant: "#EAEEFA",
  switchThumb: "#FFFFFF",
  island: "#000000",
} as const;

/** Categorical colors for charts. Green and red are left out because they mean direction. */
export const SERIES_COLORS: Record<ColorScheme, readonly string[]> = {
  light: ["#1660A6", "#58A6F0", "#7C68D4", "#E2A23B", "#2FA7B4", "#D873AC", "#8792A5"],
  dark: ["#5B9DF0", "#A9D1FF", "#A996F5", "#EDB85C", "#5CCAD6", "#EE97C6", "#8792A5"],
};
