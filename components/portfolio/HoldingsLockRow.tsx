import type { ReactElement } from "react";
import { useStore } from "zustand";
import { ListRow } from "@/components/ui/ListRow";
import { Toggle } from "@/components/ui/Toggle";
import { useAuthenticationName } from "@/hooks/useHoldingsLock";
import { useRuntime } from "@/hooks/useRuntime";
import { disableHoldingsLock, enableHoldingsLock } from "@/stores/portfolio/holdingsLock";

export function HoldingsLockRow(): ReactElement {
  const runtime = useRuntime();
  const isEnabled = useStore(runtime.stores.holdingsLock, (state) => state.isEnabled);
  const label = `Lock with ${useAuthenticationName()}`;
  return (
    <ListRow
      icon="lock-outline"
      title={label}
      accessory={
        <Toggle
          label={label}
          isOn={isEnabled}
          onChange={(isOn) => (isOn ? enableHoldingsLock(runtime) : disableHoldingsLock(runtime))}
        />
      }
    />
  );
}
