import type { ReactElement } from "react";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { ControlButton, ControlNote, ControlSection } from "./ControlSection";

export function WidgetControls({ environment: { services } }: DevEnvironmentProps): ReactElement {
  return (
    <ControlSection title="Widgets">
      <ControlButton
        label="Run background refresh"
        onPress={services.backgroundTask.runRefreshTask}
      />
      <ControlButton
        label="Show placeholders"
        onPress={() => services.widgets.state.setState({ snapshot: null })}
      />
      <ControlNote>
        The Home Screen shows every widget. Advance the clock there to age them.
      </ControlNote>
    </ControlSection>
  );
}
