import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { useDisplayedActivity } from "@/dev/fakes/useDisplayedActivity";
import { HomeScreen } from "@/dev/layouts/HomeScreen";
import { IslandView } from "@/dev/layouts/IslandView";
import { LockScreen } from "@/dev/layouts/LockScreen";
import type { PhoneModel } from "@/dev/phone/phoneModels";
import { PhoneStatusBar } from "./PhoneStatusBar";
import { usePreviewColors } from "./previewColors";

interface SystemUiProps extends DevEnvironmentProps {
  model: PhoneModel;
}

/** The Home Screen, Lock Screen, status bar, island and home indicator of the simulated phone. */
export function SystemUi({ environment, model }: SystemUiProps): ReactElement {
  const { phone, services } = environment;
  const screen = useStore(phone.state, (state) => state.screen);
  const colors = usePreviewColors();
  const activity = useDisplayedActivity(phone, services.liveActivity);
  const islandActivity = model.hasIsland && screen !== "lock" ? activity : null;
  const color = screen === "app" ? colors.text : "#FFFFFF";
  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
      {screen === "home" && <HomeScreen phone={phone} widgets={services.widgets} />}
      {screen === "lock" && (
        <LockScreen phone={phone} activity={activity} widgets={services.widgets} />
      )}
      <PhoneStatusBar
        environment={environment}
        color={color}
        height={model.topInset}
        isIslandWide={islandActivity !== null}
      />
      <View style={[styles.cutout, styles.passThrough]}>
        {model.hasIsland ? (
          <IslandView phone={phone} activity={islandActivity} />
        ) : (
          <View style={styles.notch} />
        )}
      </View>
      <View style={[styles.homeIndicator, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: "box-none" },
  cutout: { position: "absolute", top: 11, left: 0, right: 0, alignItems: "center" },
  notch: { width: 160, height: 54, marginTop: -31, borderRadius: 20, backgroundColor: "#000000" },
  homeIndicator: {
    position: "absolute",
    bottom: 8,
    alignSelf: "center",
    width: 134,
    height: 5,
    borderRadius: 3,
    pointerEvents: "none",
  },
});
