import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaFrameContext, SafeAreaInsetsContext } from "react-native-safe-area-context";
import { useStore } from "zustand";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { NotificationOverlay } from "@/dev/notifications/NotificationOverlay";
import { getPhoneModel } from "@/dev/phone/phoneModels";
import { SystemUi } from "./SystemUi";

const BOTTOM_INSET = 34;
const SCREEN_RADIUS = 52;
const BEZEL_WIDTH = 7;

export function PhoneFrame({
  environment,
  children,
}: PropsWithChildren<DevEnvironmentProps>): ReactElement {
  const model = useStore(environment.phone.state, (state) => getPhoneModel(state.modelId));
  const { width, height, topInset } = model;
  return (
    <View testID="phone" style={styles.bezel}>
      <View style={[styles.screen, { width, height }]}>
        <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
          <SafeAreaInsetsContext value={{ top: topInset, bottom: BOTTOM_INSET, left: 0, right: 0 }}>
            <View testID="app" style={styles.app}>
              {children}
            </View>
            <SystemUi environment={environment} model={model} />
            <NotificationOverlay environment={environment} />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: {
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    backgroundColor: "#050608",
    boxShadow: "0 0 0 1.5px #4A505C",
  },
  screen: { borderRadius: SCREEN_RADIUS, overflow: "hidden" },
  app: { flex: 1, overflow: "hidden" },
});
