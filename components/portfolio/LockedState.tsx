import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { useAuthenticationName } from "@/hooks/useHoldingsLock";
import { useRuntime } from "@/hooks/useRuntime";
import { authorizeHoldingsAccess } from "@/stores/portfolio/holdingsLock";

export function LockedState(): ReactElement {
  const runtime = useRuntime();
  return (
    <EmptyState
      icon="lock-outline"
      title="Holdings are locked"
      message="They lock when you leave Skerry."
    >
      <Button
        label={`Unlock with ${useAuthenticationName()}`}
        onPress={() => authorizeHoldingsAccess(runtime)}
      />
    </EmptyState>
  );
}
