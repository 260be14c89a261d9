import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { MANAGE_PATH } from "@/components/portfolio/portfolioRoutes";
import { BackupSection } from "@/components/settings/BackupSection";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PageIntro } from "@/components/ui/PageIntro";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";

export default function BackupScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen>
      <StackHeader title="Export and import" />
      <ScreenContent>
        <PageIntro
          icon="archive-outline"
          title="Keep your own copy"
          message="An iCloud backup won't bring your data back. Export a file before you change phones or delete the app."
        />
        <BackupSection />
        <Section title="Spreadsheets">
          <ListGroup>
            <ListRow
              icon="table"
              title="Holdings as CSV"
              subtitle="Import or export your lots"
              onPress={() => router.push(MANAGE_PATH)}
            />
          </ListGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
