import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ListRow } from "@/components/ui/ListRow";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { COLOR_THEMES, type ColorTheme, PALETTES } from "@/constants/palettes";
import { useStores } from "@/hooks/useRuntime";

const LABEL_BY_THEME: Record<ColorTheme, string> = {
  blue: "Blue",
  teal: "Teal",
  violet: "Violet",
  rose: "Rose",
  amber: "Amber",
  slate: "Slate",
};

export function ColorThemeRow(): ReactElement {
  const { preferences } = useStores();
  const selectedTheme = useStore(preferences, (state) => state.colorTheme);
  return (
    <View>
      <ListRow icon="palette-outline" title="Color" value={LABEL_BY_THEME[selectedTheme]} />
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {COLOR_THEMES.map((colorTheme) => {
          const { swatch } = PALETTES[colorTheme];
          const isSelected = colorTheme === selectedTheme;
          return (
            <Touchable
              key={colorTheme}
              role="radio"
              aria-label={LABEL_BY_THEME[colorTheme]}
              aria-checked={isSelected}
              onPress={() => preferences.setState({ colorTheme })}
              style={styles.target}
            >
              <View style={[styles.ring, isSelected && { borderWidth: 2, borderColor: swatch }]}>
                <View style={[styles.swatch, { backgroundColor: swatch }]} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: -6,
    paddingLeft: 55,
    paddingRight: 8,
    paddingBottom: 8,
  },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  ring: { width: 36, height: 36, borderRadius: 18, alignItems: "center", justifyContent: "center" },
  swatch: { width: 26, height: 26, borderRadius: 13 },
});
