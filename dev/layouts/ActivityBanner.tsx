import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { getPhoneModel } from "@/dev/phone/phoneModels";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import { type DisplayedActivity, evaluateActivity, MAX_BANNER_SIZE } from "./layOutActivity";
import { BoxView } from "./swiftui/BoxView";
import { layOutTree } from "./swiftui/layOutTree";
import { findModifier, type LayoutNode } from "./swiftui/layoutNode";
import { useClockTime } from "./useClockValue";

const SCREEN_MARGIN = 11;

interface ActivityBannerProps {
  phone: SimulatedPhone;
  activity: DisplayedActivity;
}

/** The Live Activity as the Lock Screen shows it. */
export function ActivityBanner({ phone, activity }: ActivityBannerProps): ReactElement {
  const nowMs = useClockTime(phone.clock);
  const banner = evaluateActivity(activity).banner as LayoutNode;
  const screenWidth = useStore(phone.state, (state) => getPhoneModel(state.modelId).width);
  const box = layOutTree(
    banner,
    { ...MAX_BANNER_SIZE, width: screenWidth - 2 * SCREEN_MARGIN },
    nowMs,
  );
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
