import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import { type DisplayedActivity, evaluateActivity, MAX_BANNER_SIZE } from "./layOutActivity";
import { BoxView } from "./swiftui/BoxView";
import { layOutTree } from "./swiftui/layOutTree";
import { findModifier, type LayoutNode } from "./swiftui/layoutNode";
import { useBannerWidth } from "./useBannerWidth";
import { useClockTime } from "./useClockValue";

interface ActivityBannerProps {
  phone: SimulatedPhone;
  activity: DisplayedActivity;
}

/** The Live Activity as the Lock Screen shows it. */
export function ActivityBanner({ phone, activity }: ActivityBannerProps): ReactElement {
  const nowMs = useClockTime(phone.clock);
  const banner = evaluateActivity(activity).banner as LayoutNode;
  const width = useBannerWidth(phone);
  const box = layOutTree(banner, { ...MAX_BANNER_SIZE, width }, nowMs);
  const backgroundColor = findModifier(banner, "activityBackgroundTint")?.color;
  return (
    <Pressable
      testID="lock-screen-activity"
      style={[styles.banner, { width: box.width, height: box.height, backgroundColor }]}
      onPress={() => phone.openApp(activity.props.url)}
    >
      <BoxView box={box} onOpenUrl={phone.openApp} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: { maxHeight: MAX_BANNER_SIZE.height, borderRadius: 24, overflow: "hidden" },
});
