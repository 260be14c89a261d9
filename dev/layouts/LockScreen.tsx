import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { StyleSheet, Text, useColorScheme, View } from "react-native";
import { useStore } from "zustand";
import { FONT_FAMILIES } from "@/constants/typography";
import { formatClockTime } from "@/core/format/formatTime";
import { MINUTE_MS } from "@/core/time/clock";
import type { FakeWidgetService } from "@/dev/fakes/createFakeWidgetService";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import { ActivityBanner } from "./ActivityBanner";
import type { DisplayedActivity } from "./layOutActivity";
import { APPEARANCES } from "./layOutWidget";
import { useClockTime } from "./useClockValue";
import { Wallpaper } from "./Wallpaper";
import { WidgetView } from "./WidgetView";

const DATE_FORMAT = new Intl.DateTimeFormat("en-US", {
  weekday: "long",
  month: "long",
  day: "numeric",
  timeZone: "UTC",
});

const ACCESSORY_WIDGETS = [
  { name: "TickerWidget", family: "accessoryCircular" },
  { name: "ChartWidget", family: "accessoryRectangular" },
] as const;

interface LockScreenProps {
  phone: SimulatedPhone;
  activity: DisplayedActivity | null;
  widgets?: FakeWidgetService;
}

export function LockScreen({ phone, activity, widgets }: LockScreenProps): ReactElement {
  const nowMs = useClockTime(phone.clock);
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const tzOffsetMin =
    useStore(phone.state, (state) => state.tzOffsetMin) ?? -new Date(nowMs).getTimezoneOffset();
  return (
    <View testID="lock-screen" style={styles.screen}>
      <Wallpaper colorScheme={colorScheme} />
      <Text style={styles.date}>{DATE_FORMAT.format(nowMs + tzOffsetMin * MINUTE_MS)}</Text>
      <Text style={styles.time}>{formatClockTime(nowMs, tzOffsetMin)}</Text>
      {widgets && (
        <View style={styles.widgets}>
          {ACCESSORY_WIDGETS.map(({ name, family }) => (
            <WidgetView
              key={name}
              phone={phone}
              widgets={widgets}
              name={name}
              family={family}
              appearance={APPEARANCES["Lock Screen"]}
            />
          ))}
        </View>
      )}
      <View style={styles.spacer} />
      {activity && <ActivityBanner phone={phone} activity={activity} />}
      <View style={styles.shortcuts} aria-hidden>
        {(["flashlight", "camera"] as const).map((icon) => (
          <View key={icon} style={styles.shortcut}>
            <MaterialCommunityIcons name={icon} size={24} color="#FFFFFF" />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: "center", paddingTop: 78, paddingBottom: 50, overflow: "hidden" },
  date: { color: "#FFFFFFE6", fontFamily: FONT_FAMILIES.semibold, fontSize: 19 },
  time: {
    color: "#FFFFFFE6",
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 96,
    lineHeight: 108,
    letterSpacing: -3,
  },
  widgets: { flexDirection: "row", gap: 20, marginTop: 4 },
  spacer: { flex: 1 },
  shortcuts: {
    alignSelf: "stretch",
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: 22,
    paddingHorizontal: 46,
  },
  shortcut: {
    width: 50,
    height: 50,
    borderRadius: 25,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: "#FFFFFF24",
  },
});
