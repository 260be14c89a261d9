import { type ReactElement, useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import {
  CUTOUT_SIZE,
  type DisplayedActivity,
  evaluateActivity,
  layOutCompactIsland,
  layOutExpandedIsland,
} from "./layOutActivity";
import { BoxView } from "./swiftui/BoxView";
import { useBannerWidth } from "./useBannerWidth";
import { useClockTime } from "./useClockValue";

const EXPANSION_DURATION_MS = 8000;
const EXPANDED_CORNER_RADIUS = 44;

interface IslandViewProps {
  phone: SimulatedPhone;
  activity: DisplayedActivity | null;
}

/** The Dynamic Island at its real size. Its parent centers it at the top of the screen. */
export function IslandView({ phone, activity }: IslandViewProps): ReactElement {
  const nowMs = useClockTime(phone.clock);
  const expandedWidth = useBannerWidth(phone);
  const [isExpandedByUser, setIsExpandedByUser] = useState(false);

  useEffect(() => {
    if (!isExpandedByUser) return;
    const timer = setTimeout(() => setIsExpandedByUser(false), EXPANSION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isExpandedByUser]);

  if (!activity) {
    return (
      <View testID="island" style={[styles.island, CUTOUT_SIZE]}>
        <View style={styles.camera} />
      </View>
    );
  }

  const regions = evaluateActivity(activity);
  const box =
    activity.isExpanded || isExpandedByUser
      ? layOutExpandedIsland(regions, nowMs, expandedWidth)
      : layOutCompactIsland(regions, nowMs);
  const openUrl = (url: string): void => {
    setIsExpandedByUser(false);
    phone.openApp(url);
  };
  return (
    <Pressable
      testID="island"
      style={[styles.island, { width: box.width, height: box.height }]}
      onPress={() => openUrl(activity.props.url)}
      onLongPress={() => setIsExpandedByUser(!isExpandedByUser)}
    >
      <View style={styles.camera} />
      <BoxView box={box} onOpenUrl={openUrl} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  island: {
    borderRadius: EXPANDED_CORNER_RADIUS,
    backgroundColor: "#000000",
    boxShadow: "0 0 0 1px #FFFFFF1A",
  },
  camera: {
    position: "absolute",
    top: 13,
    left: "50%",
    marginLeft: 38,
    width: 11,
    height: 11,
    borderRadius: 6,
    backgroundColor: "#0E1326",
  },
});
