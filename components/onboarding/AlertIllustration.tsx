import { type ReactElement, useId } from "react";
import { Circle, ClipPath, Defs, Image, Line, Path, Rect } from "react-native-svg";
import { ISLAND_COLORS } from "@/constants/illustrationColors";
import { useAppTheme } from "@/hooks/useAppTheme";
import { FloatingCard } from "./FloatingCard";
import { PhoneIllustration } from "./PhoneIllustration";
import { SvgLabel } from "./SvgLabel";

const APP_ICON = require("@/assets/images/ios-light.png");

const PRICE_LINE =
  "M52 206 68 196 82 207 98 188 112 197 128 184 142 200 158 178 172 186 190 152 203 162 222 116 233 126 252 84";
const PRICE_AREA = `${PRICE_LINE}V360H52Z`;
const THRESHOLD_Y = 122;
const ICON_FRAME = { x: 14, y: 17, width: 42, height: 42 };

export function AlertIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const iconClipId = useId();
  const white = colors.onGradient;

  const chart = (
    <>
      <Path d={PRICE_AREA} fill={white} opacity={0.2} />
      <Line
        x1={124}
        x2={288}
        y1={THRESHOLD_Y}
        y2={THRESHOLD_Y}
        stroke={white}
        strokeWidth={1.5}
        strokeDasharray="2 6"
        strokeLinecap="round"
      />
      <Rect x={66} y={THRESHOLD_Y - 13} width={52} height={26} rx={13} fill={colors.island} />
      <SvgLabel text="+3%" x={92} y={THRESHOLD_Y + 4.5} size={13} color={white} anchor="middle" />
      <Path d={PRICE_LINE} fill="none" stroke={white} strokeWidth={4} strokeLinejoin="round" />
      <Circle cx={252} cy={84} r={28} fill={white} opacity={0.14} />
      <Circle cx={252} cy={84} r={18} fill={white} opacity={0.24} />
      <Circle cx={252} cy={84} r={8} fill={ISLAND_COLORS.gain} stroke={white} strokeWidth={3.5} />
    </>
  );

  return (
    <PhoneIllustration screenContent={chart}>
      <FloatingCard y={254} height={76}>
        <Defs>
          <ClipPath id={iconClipId}>
            <Rect {...ICON_FRAME} rx={10} />
          </ClipPath>
        </Defs>
        <Image {...ICON_FRAME} href={APP_ICON} clipPath={`url(#${iconClipId})`} />
        <SvgLabel text="BTC +3.20% in 15 min" x={68} y={34} size={15} color={colors.onSurface} />
        <SvgLabel
          text="Now $69,570, up from $67,413."
          x={68}
          y={53}
          size={13.5}
          color={colors.onSurfaceVariant}
          weight="regular"
        />
        <SvgLabel
          text="now"
          x={292}
          y={33}
          size={12}
          color={colors.onSurfaceVariant}
          weight="regular"
          anchor="end"
        />
      </FloatingCard>
    </PhoneIllustration>
  );
}
