import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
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
        <Card style={styles.card}>
          <IconTile name="cellphone-lock" size={48} />
          <AppText role="heading" variant="heading" style={styles.title}>
            Only on this phone
          </AppText>
          <AppText tone="muted">
            Holdings are never uploaded, and they are not in your iCloud backup. Export them before
            you change phones or delete Skerry.
          </AppText>
        </Card>
        <Section title="Spreadsheets">
          <ListGroup>
            <ListRow
              icon="tray-arrow-down"
              title="Import from CSV"
              subtitle="Review everything before it is saved"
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

const styles = StyleSheet.create({
  card: { padding: 18, gap: 6 },
  title: { marginTop: 6 },
});
