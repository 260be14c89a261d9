import { type PropsWithChildren, type ReactElement, type ReactNode, useId } from "react";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { WALLPAPER_STOPS } from "@/constants/illustrationColors";
import { useAppTheme } from "@/hooks/useAppTheme";

const WIDTH = 340;
const HEIGHT = 380;
const FADE_Y = 210;

interface PhoneIllustrationProps extends PropsWithChildren {
  /** Drawn on the screen, which spans x from 52 to 288 and fades out toward the bottom. */
  screenContent: ReactNode;
}

/** The top of a phone on a 340 × 380 canvas that scales to its parent. Children float above it. */
export function PhoneIllustration({
  screenContent,
  children,
}: PhoneIllustrationProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const [topColor, bottomColor] = WALLPAPER_STOPS[dark ? "dark" : "light"];
  const wallpaperId = useId();
  const fadeId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <LinearGradient id={wallpaperId} x1="0" y1="0" x2="0.2" y2="0.75">
          <Stop offset="0" stopColor={topColor} />
          <Stop offset="1" stopColor={bottomColor} />
        </LinearGradient>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.72" stopColor={colors.background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect
        x={49}
        y={5}
        width={242}
        height={370}
        rx={44}
        fill={`url(#${wallpaperId})`}
        stroke={colors.inverseSurface}
        strokeWidth={6}
      />
      <Rect x={134} y={19} width={72} height={22} rx={11} fill={colors.island} />
      {screenContent}
      <Rect y={FADE_Y} width={WIDTH} height={HEIGHT - FADE_Y} fill={`url(#${fadeId})`} />
      {children}
    </Svg>
  );
}
