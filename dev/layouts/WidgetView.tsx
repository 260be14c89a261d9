import type { WidgetFamily } from "expo-widgets";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { useStore } from "zustand";
import type { WidgetName } from "@/core/widgets/widgetProps";
import type { FakeWidgetService } from "@/dev/fakes/createFakeWidgetService";
import type { SimulatedPhone } from "@/dev/phone/simulatedPhone";
import {
  getCurrentProps,
  LAYOUT_BY_WIDGET,
  layOutWidget,
  type WidgetAppearance,
} from "./layOutWidget";
import { BoxView } from "./swiftui/BoxView";
import { evaluateLayout } from "./swiftui/evaluateLayout";
import {
  convertToCssGradient,
  findModifier,
  findWidgetUrl,
  type LayoutNode,
} from "./swiftui/layoutNode";
import { useClockValue } from "./useClockValue";

interface WidgetViewProps {
  phone: SimulatedPhone;
  widgets: FakeWidgetService;
  name: WidgetName;
  family: WidgetFamily;
  appearance: WidgetAppearance;
}

function getContainerStyle(root: LayoutNode, appearance: WidgetAppearance): ViewStyle | null {
  if (!appearance.showsContainerBackground) return null;
  if (appearance.widgetRenderingMode === "accented") return styles.tintedContainer;
  const backgroundImage = convertToCssGradient(findModifier(root, "containerBackground")?.style);
  return { backgroundImage } as ViewStyle;
}

/** One widget, drawn from its real layout and the current entry of its timeline. */
export function WidgetView({
  phone,
  widgets,
  name,
  family,
  appearance,
}: WidgetViewProps): ReactElement {
  const { snapshot, pickedSymbol } = useStore(widgets.state);
  const props = useClockValue(phone.clock, (nowMs) => getCurrentProps(snapshot, name, nowMs));
  const environment = {
    ...appearance,
    widgetFamily: family,
    configuration: { symbol: pickedSymbol },
  };
  const root = evaluateLayout(LAYOUT_BY_WIDGET[name], props, environment);
  const box = layOutWidget(root, family, phone.clock.getNowMs());
  return (
    <Pressable
      testID={`${name}-${family}`}
      style={[
        styles.container,
        { width: box.width, height: box.height },
        getContainerStyle(root, appearance),
      ]}
      onPress={() => phone.openApp(findWidgetUrl(root))}
    >
      <View style={appearance.widgetRenderingMode === "accented" && styles.tintedContent}>
        <BoxView box={box} onOpenUrl={phone.openApp} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: 22 },
  tintedContainer: { backgroundColor: "#1B2A45" },
  // Tinted rendering replaces every color and keeps only its opacity.
  tintedContent: { filter: "brightness(0) invert(1)" },
});
