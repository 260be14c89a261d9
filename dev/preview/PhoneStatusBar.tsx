import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/ui/Icon";
import { FONT_FAMILIES } from "@/constants/typography";
import { formatClockTime } from "@/core/format/formatTime";
import { MINUTE_MS } from "@/core/time/clock";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { useNowMs } from "@/hooks/useNowMs";

interface PhoneStatusBarProps extends DevEnvironmentProps {
  color: string;
  height: number;
  /** A running activity widens the island, which covers the signal strength. */
  isIslandWide: boolean;
}

export function PhoneStatusBar({
  environment: { phone, services },
  color,
  height,
  isIslandWide,
}: PhoneStatusBarProps): ReactElement {
  const { screen, isAirplaneMode } = useStore(phone.state);
  const nowMs = useNowMs(MINUTE_MS);
  const time = formatClockTime(nowMs, services.device.getTzOffsetMin(nowMs));
  const sideStyle = [styles.side, { width: isIslandWide ? 84 : 128 }];
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      <View style={sideStyle}>
        <Text style={[styles.time, { color }]}>{screen === "lock" ? "" : time}</Text>
      </View>
      <View style={sideStyle}>
        {!isAirplaneMode && !isIslandWide && <Icon name="signal" size={17} color={color} />}
        <Icon name={isAirplaneMode ? "airplane" : "wifi"} size={17} color={color} />
        <View style={styles.battery}>
          <Icon name="battery" size={22} color={color} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    left: 4,
    right: 4,
    flexDirection: "row",
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  side: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 4 },
  time: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16 },
  battery: { transform: [{ rotate: "90deg" }] },
});
