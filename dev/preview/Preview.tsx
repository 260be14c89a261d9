import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { ControlPanel } from "@/dev/controls/ControlPanel";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { NotificationOverlay } from "@/dev/notifications/NotificationOverlay";
import { PhoneFrame } from "./PhoneFrame";
import { usePreviewColors } from "./previewColors";

const MIN_FRAMED_WIDTH = 760;

/** Shows the app in a phone beside the control panel or, at phone width, the app alone. */
export function Preview({
  environment,
  children,
}: PropsWithChildren<DevEnvironmentProps>): ReactElement | null {
  const colors = usePreviewColors();
  const { width } = useWindowDimensions();
  const isConnected = useStore(environment.phone.server, ({ state }) => state !== null);

  // The app must not start before it has the shared clock.
  if (!isConnected) return null;
  if (width < MIN_FRAMED_WIDTH) {
    return (
      <View testID="phone" style={styles.page}>
        {children}
        <NotificationOverlay environment={environment} />
      </View>
    );
  }
  return (
    <View style={[styles.page, styles.columns, { backgroundColor: colors.page }]}>
      <View testID="phone-column" style={styles.phoneColumn}>
        <View style={styles.phoneContent}>
          <PhoneFrame environment={environment}>{children}</PhoneFrame>
        </View>
      </View>
      <ControlPanel environment={environment} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  columns: { flexDirection: "row", justifyContent: "center", gap: 16 },
  // Not a ScrollView, inside which the app's virtualized lists would count as nested.
  phoneColumn: { overflow: "scroll" },
  phoneContent: { flexGrow: 1, justifyContent: "center", padding: 16 },
});
