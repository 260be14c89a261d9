import { type ReactElement, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from "react-native-svg";

const COLORS = {
  light: {
    zenith: "#3F6FB5",
    horizon: "#F0BFA8",
    sun: "#FFE9CF",
    far: "#8486AD",
    near: "#3B4470",
    sea: "#6C86B8",
    deep: "#1C2B52",
  },
  dark: {
    zenith: "#070B1C",
    horizon: "#3B3F78",
    sun: "#D9DEF5",
    far: "#232852",
    near: "#0E1230",
    sea: "#1C2450",
    deep: "#05081A",
  },
};

interface WallpaperProps {
  colorScheme: "light" | "dark";
}

/** Skerries at dusk or at night. */
export function Wallpaper({ colorScheme }: WallpaperProps): ReactElement {
  const colors = COLORS[colorScheme];
  const id = useId();
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 393 852"
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <LinearGradient id={`${id}sky`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.3" stopColor={colors.zenith} />
          <Stop offset="1" stopColor={colors.horizon} />
        </LinearGradient>
        <LinearGradient id={`${id}sea`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.sea} />
          <Stop offset="1" stopColor={colors.deep} />
        </LinearGradient>
      </Defs>
      <Rect width="393" height="500" fill={`url(#${id}sky)`} />
      <Circle cx="196" cy="484" r="30" fill={colors.sun} />
      <Path d="M190 500l38-22 26 5 34-15 42 14 30-8 33 12v14z" fill={colors.far} />
      <Rect y="499" width="393" height="353" fill={`url(#${id}sea)`} />
      <Path d="M0 520v-42l32-20 30 8 34-22 40 30 28 10 36 36z" fill={colors.near} />
    </Svg>
  );
}
