import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { useStores } from "@/hooks/useRuntime";
import { ControlButton, ControlChoice, ControlNote, ControlSection } from "./ControlSection";

const PERMISSION_OPTIONS = [
  { value: "undetermined", label: "Not asked" },
  { value: "granted", label: "Allowed" },
  { value: "denied", label: "Denied" },
] as const;

export function NotificationControls({ environment }: DevEnvironmentProps): ReactElement {
  const { push } = environment.services;
  const { onboarding } = useStores();
  const { permission, notifications } = useStore(push.state);
  const note = `Delivered: ${notifications.length}. To trigger an alert, move its ticker's price.`;
  return (
    <ControlSection title="Notifications">
      <ControlChoice
        label="Permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={push.changePermission}
      />
      <ControlButton
        label="Clear notifications"
        onPress={() => push.state.setState({ notifications: [], banner: null })}
      />
      <ControlButton
        label="Show onboarding"
        onPress={() => onboarding.setState({ isComplete: false })}
      />
      <ControlNote>{note}</ControlNote>
    </ControlSection>
  );
}
