import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { useUpdatedLabel } from "@/hooks/useUpdatedLabel";

interface InterruptionLabelProps {
  /** When the price was last confirmed. Null if the ticker never had one. */
  updatedAt: number | null;
}

function UpdatedText({ updatedAt }: { updatedAt: number }): string {
  return useUpdatedLabel(updatedAt);
}

/** Says why a row has no live price. It replaces the name, so that the row keeps its height. */
export function InterruptionLabel({ updatedAt }: InterruptionLabelProps): ReactElement {
  return (
    <AppText variant="secondary" tone="muted">
      {updatedAt === null ? "Price unavailable" : <UpdatedText updatedAt={updatedAt} />}
    </AppText>
  );
}
