import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useAppTheme } from "@/hooks/useAppTheme";

const STEPS_BY_SURFACE = {
  "Home Screen": [
    "Touch and hold an empty area of the Home Screen.",
    "Tap Edit, then Add Widget, and choose Skerry.",
    "To pick its ticker, touch and hold the widget and tap Edit Widget.",
  ],
  "Lock Screen": [
    "Touch and hold the Lock Screen, then tap Customize.",
    "Tap Add Widgets and choose Skerry.",
    "To pick its ticker, tap the widget before you tap Done.",
  ],
  StandBy: [
    "Lock your phone and stand it on its side while it charges.",
    "Touch and hold one of the two widgets.",
    "Tap the plus button and choose Skerry.",
  ],
};

type Surface = keyof typeof STEPS_BY_SURFACE;

const SURFACE_OPTIONS = (Object.keys(STEPS_BY_SURFACE) as Surface[]).map((surface) => ({
  value: surface,
  label: surface,
}));

export function WidgetInstructions(): ReactElement {
  const { colors } = useAppTheme();
  const [surface, setSurface] = useState<Surface>("Home Screen");
  return (
    <Section title="Add a widget">
      <SegmentedControl
        label="Where to add it"
        options={SURFACE_OPTIONS}
        value={surface}
        onChange={setSurface}
      />
      <Card style={styles.steps}>
        {STEPS_BY_SURFACE[surface].map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={[styles.number, { backgroundColor: colors.primaryContainer }]}>
              <AppText variant="title" tone="primary" allowFontScaling={false}>
                {index + 1}
              </AppText>
            </View>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  steps: { gap: 12 },
  step: { minHeight: 44, flexDirection: "row", alignItems: "center", gap: 12 },
  number: {
    width: 32,
    height: 32,
    borderRadius: 16,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1 },
});
