import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { ColorThemeRow } from "@/components/settings/ColorThemeRow";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";

export default function SettingsScreen(): ReactElement {
  const { push } = useRouter();
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenContent>
        <ListGroup>
          <ListRow icon="cellphone" title="Island" onPress={() => push("/settings/island")} />
          <ListRow icon="bell-outline" title="Alerts" onPress={() => push("/settings/alerts")} />
          <ListRow icon="rss" title="Manage feeds" onPress={() => push("/settings/feeds")} />
          <ListRow
            icon="widgets-outline"
            title="Widgets"
            onPress={() => push("/settings/widgets")}
          />
        </ListGroup>
        <ListGroup>
          <ColorThemeRow />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}
