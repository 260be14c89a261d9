import type { WidgetFamily } from "expo-widgets";
import { type ReactElement, useState } from "react";
import { Image, Pressable, ScrollView, StyleSheet, Text, useColorScheme, View } from "react-native";
import { useStore } from "zustand";
import { FONT_FAMILIES } from "@/constants/typography";
import type { FakeWidgetService } from "@/dev/fakes/createFakeWidgetService";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import { FIRST_TICKER_OPTION, WIDGET_DEFINITIONS } from "@/widgets/pluginOptions";
import { ChoiceRow } from "./ChoiceRow";
import { APPEARANCES, type AppearanceName } from "./layOutWidget";
import { Wallpaper } from "./Wallpaper";
import { WidgetView } from "./WidgetView";

const APP_ICONS = {
  light: require("@/assets/images/ios-light.png"),
  dark: require("@/assets/images/ios-dark.png"),
  tinted: require("@/assets/images/ios-tinted.png"),
};
const HOME_FAMILIES: WidgetFamily[] = ["systemSmall", "systemMedium", "systemLarge"];
const FAMILIES_BY_APPEARANCE: Record<AppearanceName, WidgetFamily[]> = {
  Light: HOME_FAMILIES,
  Dark: HOME_FAMILIES,
  Tinted: HOME_FAMILIES,
  StandBy: ["systemSmall"],
  "Lock Screen": ["accessoryRectangular", "accessoryCircular", "accessoryInline"],
};
const APPEARANCE_OPTIONS = (Object.keys(APPEARANCES) as AppearanceName[]).map((name) => ({
  name,
  value: name,
}));

interface HomeScreenProps {
  phone: SimulatedPhone;
  widgets: FakeWidgetService;
}

/** Every widget in every size, above a dock that selects their appearance and symbol. */
export function HomeScreen({ phone, widgets }: HomeScreenProps): ReactElement {
  const systemAppearance = useColorScheme() === "dark" ? "Dark" : "Light";
  const [selectedAppearance, setSelectedAppearance] = useState<AppearanceName>();
  const { snapshot, pickedSymbol } = useStore(widgets.state);
  const appearanceName = selectedAppearance ?? systemAppearance;
  const appearance = APPEARANCES[appearanceName];
  const placements = FAMILIES_BY_APPEARANCE[appearanceName].flatMap((family) =>
    WIDGET_DEFINITIONS.filter(({ families }) => families.includes(family)).map((definition) => ({
      ...definition,
      family,
    })),
  );

  return (
    <View testID="home-screen" style={styles.screen}>
      {appearanceName !== "StandBy" && <Wallpaper colorScheme={appearance.colorScheme} />}
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      <ScrollView
        style={styles.page}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.grid}
      >
        {placements.map(({ name, displayName, family }) => (
          <View key={`${name} ${family}`} style={styles.placement}>
            <WidgetView
              phone={phone}
              widgets={widgets}
              name={name}
              family={family}
              appearance={appearance}
            />
            <Text style={styles.label}>{displayName}</Text>
          </View>
        ))}
      </ScrollView>
      <View style={styles.dock}>
        <Pressable role="button" aria-label="Open Skerry" onPress={() => phone.openApp()}>
          <Image
            source={APP_ICONS[appearanceName === "Tinted" ? "tinted" : appearance.colorScheme]}
            style={styles.appIcon}
          />
        </Pressable>
        <View style={styles.choices}>
          <ChoiceRow
            label="Widget appearance"
            options={APPEARANCE_OPTIONS}
            value={appearanceName}
            onChange={setSelectedAppearance}
          />
          <ChoiceRow
            label="Widget ticker"
            options={[FIRST_TICKER_OPTION, ...(snapshot?.symbolOptions ?? [])]}
            value={pickedSymbol}
            onChange={(value) => widgets.state.setState({ pickedSymbol: value })}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: "#000000" },
  scrim: { backgroundColor: "#0000004D" },
  page: { marginTop: 59 },
  grid: {
    width: 338,
    alignSelf: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: 14,
    paddingVertical: 14,
  },
  placement: { alignItems: "center", gap: 5 },
  label: {
    color: "#FFFFFF",
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 12,
    textShadowColor: "#00000066",
    textShadowRadius: 4,
  },
  dock: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    margin: 10,
    marginBottom: 24,
    paddingVertical: 12,
    paddingLeft: 12,
    borderRadius: 30,
    backgroundColor: "#FFFFFF24",
  },
  // iOS draws the background of the dark icon.
  appIcon: { width: 56, height: 56, borderRadius: 13, backgroundColor: "#141414" },
  choices: { flex: 1, gap: 4 },
});
