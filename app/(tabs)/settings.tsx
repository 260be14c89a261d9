import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { AlertsRow } from "@/components/settings/AlertsRow";
import { ColorThemeRow } from "@/components/settings/ColorThemeRow";
import { ProCard } from "@/components/settings/ProCard";
import { ResetDataRow } from "@/components/settings/ResetDataRow";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useServices } from "@/hooks/useRuntime";

export default function SettingsScreen(): ReactElement {
  const { push } = useRouter();
  const { appVersion } = useServices().device;
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenContent>
        <ProCard />
        <ListGroup>
          <ListRow icon="cellphone" title="Island" onPress={() => push("/settings/island")} />
          <AlertsRow />
          <ListRow icon="rss" title="Manage feeds" onPress={() => push("/settings/feeds")} />
          <ListRow
            icon="widgets-outline"
            title="Widgets"
            onPress={() => push("/settings/widgets")}
          />
        </ListGroup>
        <ListGroup>
          <ColorThemeRow />
          <ListRow
            icon="swap-vertical"
            title="Export and import"
            onPress={() => push("/settings/backup")}
          />
        </ListGroup>
        <ListGroup>
          <ListRow icon="lock-outline" title="Privacy" onPress={() => push("/settings/privacy")} />
          <ListRow
            icon="database-outline"
            title="Data sources"
            onPress={() => push("/settings/sources")}
          />
          <ListRow
            icon="information-outline"
            title="Disclaimer"
            onPress={() => push("/settings/disclaimer")}
          />
        </ListGroup>
        <ListGroup>
          <ResetDataRow />
        </ListGroup>
        <AppText variant="secondary" tone="muted" isCentered>
          {`Skerry ${appVersion}`}
        </AppText>
      </ScreenContent>
    </Screen>
  );
}
