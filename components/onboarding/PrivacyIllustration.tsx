import type { ReactElement } from "react";
import { Circle, G, Line, Path, Rect } from "react-native-svg";
import { useAppTheme } from "@/hooks/useAppTheme";
import { FloatingCard } from "./FloatingCard";
import { PhoneIllustration } from "./PhoneIllustration";
import { SvgLabel } from "./SvgLabel";

const SHIELD =
  "M0 -52C14 -42 28 -38 43 -37V0C43 27 24 45 0 55C-24 45 -43 27 -43 0V-37C-28 -38 -14 -42 0 -52Z";
const PROMISES = [
  { text: "No account", x: 18 },
  { text: "No ads", x: 121 },
  { text: "No tracking", x: 197 },
];

export function PrivacyIllustration(): ReactElement {
  const { colors, gradient } = useAppTheme();
  const white = colors.onGradient;
  const [lockColor] = gradient;

  const shield = (
    <G transform="translate(170 134)">
      <Circle r={82} fill={white} opacity={0.1} />
      <Circle r={66} fill={white} opacity={0.14} />
      <Path d={SHIELD} fill={white} stroke={white} strokeWidth={4} strokeLinejoin="round" />
      <Path d="M-10 -4V-12A10 10 0 0 1 10 -12V-4" fill="none" stroke={lockColor} strokeWidth={5} />
      <Rect x={-18} y={-6} width={36} height={29} rx={7} fill={lockColor} />
      <Rect x={-2.5} y={3} width={5} height={11} rx={2.5} fill={white} />
    </G>
  );

  return (
    <PhoneIllustration screenContent={shield}>
      <FloatingCard y={222} height={118}>
        <SvgLabel
          text="Portfolio · only on this phone"
          x={20}
          y={29}
          size={12.5}
          color={colors.onSurfaceVariant}
          weight="medium"
        />
        <SvgLabel
          text="$24,180.52"
          x={20}
          y={59}
          size={26}
          color={colors.onSurface}
          weight="bold"
        />
        <Rect x={222} y={37} width={66} height={26} rx={9} fill={colors.gainContainer} />
        <SvgLabel text="+12.4%" x={255} y={54.5} size={13} color={colors.gain} anchor="middle" />
        <Line x1={20} x2={288} y1={76} y2={76} stroke={colors.switchTrack} strokeOpacity={0.6} />
        {PROMISES.map(({ text, x }) => (
          <G key={text} transform={`translate(${x} 96)`}>
            <Path
              d="M3 0 6.5 3.5 13 -4"
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <SvgLabel
              text={text}
              x={19}
              y={4.5}
              size={12.5}
              color={colors.onSurface}
              weight="medium"
            />
          </G>
        ))}
      </FloatingCard>
    </PhoneIllustration>
  );
}
