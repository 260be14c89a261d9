import type { ReactElement } from "react";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { WidgetInstructions } from "@/components/widgets/WidgetInstructions";
import { WidgetKinds } from "@/components/widgets/WidgetKinds";
import { WidgetSamples } from "@/components/widgets/WidgetSamples";

export default function WidgetsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Widgets" />
      <ScreenContent>
        <WidgetSamples />
        <WidgetInstructions />
        <WidgetKinds />
      </ScreenContent>
    </Screen>
  );
}
