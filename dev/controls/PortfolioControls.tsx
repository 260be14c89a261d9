import type { ReactElement } from "react";
import { useStore } from "zustand";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { buildLargePortfolio } from "@/dev/sampleData/buildLargePortfolio";
import { getSampleTicker } from "@/dev/sampleData/getSampleTicker";
import { INSTRUMENTS } from "@/dev/server/market/instruments";
import { useStores } from "@/hooks/useRuntime";
import { ControlButton, ControlChoice, ControlSection } from "./ControlSection";

const RESULT_OPTIONS = [
  { value: "succeeded", label: "Succeeds" },
  { value: "cancelled", label: "Cancelled" },
  { value: "failed", label: "Fails" },
  { value: "passcodeNotSet", label: "No passcode" },
] as const;

export function PortfolioControls({ environment }: DevEnvironmentProps): ReactElement {
  const { holdings } = useStores();
  const biometricsState = environment.services.biometrics.state;
  const result = useStore(biometricsState, (state) => state.result);

  function loadLargePortfolio(): void {
    const tickers = INSTRUMENTS.map(({ tickerId }) => getSampleTicker(tickerId));
    holdings.setState({ holdings: buildLargePortfolio(tickers, 5000) });
  }

  return (
    <ControlSection title="Portfolio">
      <ControlChoice
        label="Face ID"
        options={RESULT_OPTIONS}
        value={result}
        onChange={(nextResult) => biometricsState.setState({ result: nextResult })}
      />
      <ControlButton label="Load 5,000 lots" onPress={loadLargePortfolio} />
    </ControlSection>
  );
}
