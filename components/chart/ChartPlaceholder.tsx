import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Skeleton } from "@/components/ui/Skeleton";
import type { Tone } from "@/constants/tones";
import { CHART_HEIGHT, READOUT_HEIGHT } from "@/core/chart/chartLayout";

/** The top and the height of each placeholder candle. */
const SKELETON_CANDLES = [
  [150, 40],
  [128, 48],
  [136, 30],
  [104, 52],
  [84, 40],
  [92, 34],
  [110, 36],
  [82, 50],
  [56, 46],
  [64, 28],
  [40, 44],
  [50, 38],
  [72, 30],
  [48, 42],
  [26, 40],
  [34, 26],
] as const;

export function ChartSkeleton(): ReactElement {
  return (
    <View accessible aria-label="Loading chart" style={styles.placeholder}>
      <View style={styles.readout}>
        <Skeleton width={110} height={10} />
        <Skeleton width="100%" height={10} />
      </View>
      <View style={styles.candles}>
        {SKELETON_CANDLES.map(([marginTop, height]) => (
          <View key={marginTop} style={{ marginTop }}>
            <Skeleton width={11} height={height} radius={3} />
          </View>
        ))}
      </View>
      <Skeleton width="100%" height={10} />
    </View>
  );
}

interface ChartMessageProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Takes the chart's space, so that the page does not shift. Its children are the next steps. */
export function ChartMessage({
  icon,
  tone,
  title,
  message,
  children,
}: ChartMessageProps): ReactElement {
  return (
    <Card style={[styles.placeholder, styles.message]}>
      <IconTile name={icon} size={52} tone={tone} />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText variant="secondary" tone="muted" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: READOUT_HEIGHT + CHART_HEIGHT },
  readout: { height: READOUT_HEIGHT, justifyContent: "space-around" },
  candles: { flex: 1, flexDirection: "row", justifyContent: "space-between", paddingTop: 12 },
  message: { alignItems: "center", justifyContent: "center", gap: 14 },
  texts: { maxWidth: 270, gap: 4 },
});
