import type { ReactElement } from "react";
import { Circle, G, Line, Path, Rect } from "react-native-svg";
import { ISLAND_COLORS } from "@/constants/illustrationColors";
import { useAppTheme } from "@/hooks/useAppTheme";
import { FloatingCard } from "./FloatingCard";
import { PhoneIllustration } from "./PhoneIllustration";
import { SvgLabel } from "./SvgLabel";

const APP_ICON_COLUMNS = [70, 123, 176, 229];
const APP_ICON_ROWS = [80, 134, 188, 242, 296];
const ROW_HEIGHT = 42;

const SAMPLE_ROWS = [
  {
    symbol: "BTC",
    price: "67,413",
    change: "+2.4%",
    color: ISLAND_COLORS.gain,
    line: "M0 9 8 5 14 8 22 1 29 4 37 -3 44 0 52 -8 58 -5 66 -10",
  },
  {
    symbol: "AAPL",
    price: "231.46",
    change: "+1.1%",
    color: ISLAND_COLORS.gain,
    line: "M0 6 7 8 15 2 22 5 30 3 37 -4 45 -1 52 -3 59 -8 66 -6",
  },
  {
    symbol: "Gold",
    price: "2,648",
    change: "−0.6%",
    color: ISLAND_COLORS.loss,
    line: "M0 -7 8 -9 15 -2 23 -5 30 1 38 -2 45 5 52 3 59 9 66 6",
  },
];

export function IslandIllustration(): ReactElement {
  const { colors, dark } = useAppTheme();
  const { text, gain, outline } = ISLAND_COLORS;

  const homeScreen = (
    <>
      <Rect x={66} y={19} width={208} height={42} rx={21} fill={colors.island} />
      <SvgLabel text="BTC" x={84} y={45.5} size={15} color={text} weight="bold" />
      <Circle cx={192} cy={40} r={6} fill={outline} />
      <SvgLabel text="67,413" x={258} y={38} size={12.5} color={text} anchor="end" />
      <SvgLabel text="+2.4%" x={258} y={52} size={12.5} color={gain} anchor="end" />
      <G fill={colors.onGradient} opacity={dark ? 0.2 : 0.5}>
        {APP_ICON_ROWS.flatMap((y) =>
          APP_ICON_COLUMNS.map((x) => (
            <Rect key={`${x} ${y}`} x={x} y={y} width={41} height={41} rx={11} />
          )),
        )}
      </G>
    </>
  );

  return (
    <PhoneIllustration screenContent={homeScreen}>
      <FloatingCard y={196} height={SAMPLE_ROWS.length * ROW_HEIGHT + 14} color={colors.island}>
        {SAMPLE_ROWS.map(({ symbol, price, change, color, line }, index) => (
          <G key={symbol} transform={`translate(0 ${28 + index * ROW_HEIGHT})`}>
            {index > 0 && <Line x1={20} x2={288} y1={-21} y2={-21} stroke={outline} />}
            <SvgLabel text={symbol} x={20} y={5.5} size={15} color={text} weight="bold" />
            <Path
              d={line}
              transform="translate(86 0)"
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <SvgLabel text={price} x={228} y={5.5} size={15} color={text} anchor="end" />
            <SvgLabel text={change} x={288} y={5.5} size={14} color={color} anchor="end" />
          </G>
        ))}
      </FloatingCard>
    </PhoneIllustration>
  );
}
