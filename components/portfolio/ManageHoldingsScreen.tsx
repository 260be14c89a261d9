import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PageIntro } from "@/components/ui/PageIntro";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { useRuntime } from "@/hooks/useRuntime";
import { authorizeHoldingsAccess } from "@/stores/portfolio/holdingsLock";
import { ExportSheet } from "./ExportSheet";
import { HoldingsLockRow } from "./HoldingsLockRow";
import { IMPORT_PATH } from "./portfolioRoutes";

export function ManageHoldingsScreen(): ReactElement {
  const router = useRouter();
  const runtime = useRuntime();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <Screen>
      <StackHeader title="Manage holdings" />
      <ScreenContent>
        <PageIntro
          icon="cellphone-lock"
          title="Only on this phone"
          message="Holdings are never uploaded, and they aren't in your iCloud backup. Export them before you change phones or delete Skerry."
        />
        <Section title="Spreadsheets">
          <ListGroup>
            <ListRow
              icon="tray-arrow-down"
              title="Import from CSV"
              subtitle="Review it before anything is saved"
              onPress={() => router.navigate(IMPORT_PATH)}
            />
            <ListRow
              icon="tray-arrow-up"
              title="Export to CSV"
              subtitle="Every lot, with its date and note"
              onPress={() => authorizeHoldingsAccess(runtime).then(setIsExporting)}
            />
          </ListGroup>
        </Section>
        <Section
          title="Privacy"
          footnote="Asks before holdings are shown or exported, and hides them in the app switcher."
        >
          <ListGroup>
            <HoldingsLockRow />
          </ListGroup>
        </Section>
      </ScreenContent>
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
