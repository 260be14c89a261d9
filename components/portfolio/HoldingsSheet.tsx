import type { ComponentProps, ReactElement } from "react";
import { Sheet } from "@/components/ui/Sheet";
import { useHoldingsVisibility } from "@/hooks/useHoldingsLock";
import { LockedState } from "./LockedState";

/** A sheet that hides its content while holdings are locked. Its owner keeps the typed text. */
export function HoldingsSheet(props: ComponentProps<typeof Sheet>): ReactElement {
  if (useHoldingsVisibility() === "visible") return <Sheet {...props} />;
  return (
    <Sheet {...props} title="Portfolio" footer={null}>
      <LockedState />
    </Sheet>
  );
}
