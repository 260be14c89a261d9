import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { PHONE_MODELS } from "@/dev/phone/phoneModels";
import { ControlButton, ControlChoice, ControlNote, ControlSection } from "./ControlSection";

const SCREEN_OPTIONS = [
  { value: "app", label: "Skerry" },
  { value: "home", label: "Home Screen" },
  { value: "lock", label: "Lock Screen" },
] as const;

const TIME_ZONE_OPTIONS = [
  { value: null, label: "Local" },
  { value: -480, label: "UTC−8" },
  { value: 0, label: "UTC" },
  { value: 330, label: "UTC+5:30" },
];

const MODEL_OPTIONS = PHONE_MODELS.map(({ id, label }) => ({ value: id, label }));

export function PhoneControls({ environment }: DevEnvironmentProps): ReactElement {
  const { phone, services } = environment;
  const state = useStore(phone.state);
  const { description } = useStore(services.device.handoff);
  return (
    <ControlSection title="Phone">
      <ControlChoice
        label="Screen"
        options={SCREEN_OPTIONS}
        value={state.screen}
        onChange={(screen) => phone.state.setState({ screen })}
      />
      <ControlChoice
        label="Model"
        options={MODEL_OPTIONS}
        value={state.modelId}
        onChange={(modelId) => phone.state.setState({ modelId })}
      />
      <ControlChoice
        label="Time zone"
        options={TIME_ZONE_OPTIONS}
        value={state.tzOffsetMin}
        onChange={(tzOffsetMin) => phone.state.setState({ tzOffsetMin })}
      />
      <ControlButton
        label="Airplane mode"
        isOn={state.isAirplaneMode}
        onPress={() => phone.sendControl("airplane-mode", { isOn: !state.isAirplaneMode })}
      />
      <ControlButton
        label="Storage full"
        isOn={state.isStorageFull}
        onPress={() => phone.state.setState({ isStorageFull: !state.isStorageFull })}
      />
      {description && <ControlNote>{description}</ControlNote>}
    </ControlSection>
  );
}
