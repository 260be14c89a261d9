import type { ReactElement } from "react";
import { InfoList } from "@/components/settings/InfoList";
import {
  LOCAL_ITEMS,
  RELAY_ITEMS,
  THIRD_PARTY_ITEMS,
} from "@/components/settings/privacyDisclosure";
import { PageIntro } from "@/components/ui/PageIntro";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";

export default function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Privacy" />
      <ScreenContent>
        <PageIntro
          icon="shield-lock-outline"
          title="No account. No tracking."
          message="Skerry has no ads and no analytics. Here is everything that leaves your phone, and who receives it."
        />
        <Section title="Stays on this phone">
          <InfoList items={LOCAL_ITEMS} />
        </Section>
        <Section
          title="Sent to Skerry's server"
          footnote="Sent only once you use the island, alerts or news notifications, so that they work while your phone is locked. The server sees your IP address but doesn't save it. Your record is deleted when you reset all data, or after 90 days without contact."
        >
          <InfoList items={RELAY_ITEMS} />
        </Section>
        <Section title="What others see">
          <InfoList items={THIRD_PARTY_ITEMS} />
        </Section>
      </ScreenContent>
    </Screen>
  );
}
