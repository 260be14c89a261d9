import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { STORE_BEHAVIORS } from "@/dev/fakes/createFakeStoreKit";
import { ControlButton, ControlChoice, ControlNote, ControlSection } from "./ControlSection";

const BEHAVIOR_OPTIONS = STORE_BEHAVIORS.map((value) => ({ value, label: value }));

export function BillingControls({ environment }: DevEnvironmentProps): ReactElement {
  const { storeKit } = environment.services;
  const { behavior, pendingPlanId } = useStore(storeKit.state);
  return (
    <ControlSection title="App Store">
      <ControlChoice
        label="App Store"
        options={BEHAVIOR_OPTIONS}
        value={behavior}
        onChange={(value) => storeKit.state.setState({ behavior: value })}
      />
      <ControlButton label="Grant Pro" onPress={() => storeKit.grantSubscription("monthly")} />
      <ControlButton label="Cancel renewal" onPress={storeKit.cancelRenewal} />
      <ControlButton label="Refund Pro" onPress={storeKit.refundSubscription} />
      {pendingPlanId && (
        <ControlButton
          label="Approve purchase"
          onPress={() => storeKit.grantSubscription(pendingPlanId)}
        />
      )}
      {behavior === "slow" && (
        <ControlNote>Calls wait until you choose another answer.</ControlNote>
      )}
    </ControlSection>
  );
}
