import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { FAULT_TARGETS, type Fault, type FaultTarget } from "@/dev/protocol";
import { ControlChoice, ControlSection } from "./ControlSection";

const LABEL_BY_TARGET: Record<FaultTarget, string> = {
  coinbase: "Coinbase",
  yahoo: "Yahoo",
  relay: "Relay",
  apns: "APNs",
};

const FAULT_OPTIONS: { value: Fault; label: string }[] = [
  { value: "none", label: "Normal" },
  { value: "slow", label: "Slow" },
  { value: "offline", label: "Offline" },
  { value: "refusing", label: "Refusing" },
];

export function FaultControls({ environment: { phone } }: DevEnvironmentProps): ReactElement {
  const faults = useStore(phone.server, ({ state }) => state?.faults);
  return (
    <ControlSection title="Servers">
      {FAULT_TARGETS.map((target) => (
        <ControlChoice
          key={target}
          label={LABEL_BY_TARGET[target]}
          options={FAULT_OPTIONS}
          value={faults?.[target]}
          onChange={(fault) => phone.sendControl("fault", { target, fault })}
        />
      ))}
    </ControlSection>
  );
}
