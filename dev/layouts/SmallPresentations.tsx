import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Clock } from "@/core/time/clock";
import {
  type DisplayedActivity,
  evaluateActivity,
  layOutRegion,
  MINIMAL_SIZE,
  SMALL_BANNER_SIZE,
} from "./layOutActivity";
import { BoxView } from "./swiftui/BoxView";
import { alignBoxes } from "./swiftui/box";
import { useClockTime } from "./useClockValue";

const PRESENTATIONS = [
  { region: "minimal", size: MINIMAL_SIZE, borderRadius: MINIMAL_SIZE.height / 2 },
  { region: "bannerSmall", size: SMALL_BANNER_SIZE, borderRadius: 14 },
] as const;

interface SmallPresentationsProps {
  clock: Clock;
  activity: DisplayedActivity;
  onOpenUrl(url: string): void;
}

/** The Live Activity beside another app's, and on the smallest Apple Watch, at their real sizes. */
export function SmallPresentations({
  clock,
  activity,
  onOpenUrl,
}: SmallPresentationsProps): ReactElement {
  const nowMs = useClockTime(clock);
  const regions = evaluateActivity(activity);
  return (
    <View testID="small-presentations" style={styles.row}>
      {PRESENTATIONS.map(({ region, size, borderRadius }) => (
        <View key={region} style={[styles.presentation, size, { borderRadius }]}>
          <BoxView
            box={alignBoxes([layOutRegion(regions[region], size, nowMs)], size)}
            onOpenUrl={onOpenUrl}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 16, padding: 4 },
  presentation: { backgroundColor: "#000000", overflow: "hidden" },
});
