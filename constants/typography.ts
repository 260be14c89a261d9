import type { TextStyle } from "react-native";

export const FONT_FAMILIES = {
  regular: "Inter-Regular",
  medium: "Inter-Medium",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: require("@/assets/fonts/Inter-Regular.ttf"),
  [FONT_FAMILIES.medium]: require("@/assets/fonts/Inter-Medium.ttf"),
  [FONT_FAMILIES.semibold]: require("@/assets/fonts/Inter-SemiBold.ttf"),
  [FONT_FAMILIES.bold]: require("@/assets/fonts/Inter-Bold.ttf"),
};

const { regular, semibold, bold } = FONT_FAMILIES;

export const TEXT_VARIANTS = {
  hero: { fontFamily: bold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  screenTitle: { fontFamily: bold, fontSize: 32, lineHeight: 39, letterSpacing: -0.9 },
  heading: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: semibold, fontSize: 16, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  secondary: { fontFamily: regular, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontFamily: regular, fontSize: 11, lineHeight: 15, letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Dynamic Type scales text up to this size in points, and at most twofold. */
export const MAX_SCALED_FONT_SIZE = 48;
export const MAX_FONT_SCALE = 2;
/** The title of a sheet or a dialog scales less, to leave room for its content. */
export const MAX_OVERLAY_TITLE_SCALE = 1.5;
