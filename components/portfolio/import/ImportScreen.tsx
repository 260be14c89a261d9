import { type ReactElement, useState } from "react";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useRuntime } from "@/hooks/useRuntime";
import { createImportSession } from "@/stores/portfolio/createImportSession";
import { HoldingsGate } from "../HoldingsGate";
import { ImportContent } from "./ImportContent";
import { ImportFooter } from "./ImportFooter";

export function ImportScreen(): ReactElement {
  const runtime = useRuntime();
  const [session] = useState(() => createImportSession(runtime));
  return (
    <Screen>
      <StackHeader title="Import from CSV" />
      <HoldingsGate>
        <ImportContent session={session} />
        <ImportFooter session={session} />
      </HoldingsGate>
    </Screen>
  );
}
