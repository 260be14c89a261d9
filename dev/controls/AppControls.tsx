import { reloadAppAsync } from "expo";
import type { ReactElement } from "react";
import { clearPrefixedStorage } from "@/dev/phone/prefixedStorage";
import { loadSampleData } from "@/dev/sampleData/loadSampleData";
import { useRuntime } from "@/hooks/useRuntime";
import { ControlButton, ControlSection } from "./ControlSection";

async function reinstallApp(): Promise<void> {
  await clearPrefixedStorage("app:");
  await reloadAppAsync();
}

export function AppControls(): ReactElement {
  const runtime = useRuntime();
  return (
    <ControlSection title="App">
      <ControlButton label="Load sample data" onPress={() => loadSampleData(runtime)} />
      <ControlButton label="Relaunch app" onPress={reloadAppAsync} />
      <ControlButton label="Reinstall app" onPress={reinstallApp} />
    </ControlSection>
  );
}
