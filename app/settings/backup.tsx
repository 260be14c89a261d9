import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { BackupSection } from "@/components/settings/BackupSection";
import { PageIntro } from "@/components/settings/PageIntro";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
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
          message="Skerry's data isn't in your iCloud backup. Export a file before you change phones or delete the app."
        />
        <BackupSection />
        <Section title="Spreadsheets">
          <ListGroup>
            <ListRow
              icon="table"
              title="Holdings as CSV"
              subtitle="Import or export your lots"
              onPress={() => router.push("/portfolio/manage")}
            />
          </ListGroup>
        </Section>
      </ScreenContent>
    </Screen>
  );
}
