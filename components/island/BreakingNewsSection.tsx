import type { ReactElement } from "react";
import { useStore } from "zustand";
import { NotificationsOffBanner } from "@/components/alerts/NotificationsOffBanner";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Toggle } from "@/components/ui/Toggle";
import { useRuntime } from "@/hooks/useRuntime";
import { requestNotificationPermission } from "@/stores/alerts/requestNotificationPermission";

export function BreakingNewsSection(): ReactElement {
  const runtime = useRuntime();
  const { islandSettings, feeds } = runtime.stores;
  const { newsTakeover, newsNotify } = useStore(islandSettings);
  const hasBuiltInFeed = useStore(feeds, (state) =>
    state.feeds.some((feed) => feed.builtIn && feed.enabled),
  );

  function setNewsNotify(isOn: boolean): void {
    islandSettings.updateSettings({ newsNotify: isOn });
    if (isOn) requestNotificationPermission(runtime);
  }

  return (
    <Section
      title="Breaking news"
      footnote={
        hasBuiltInFeed ? undefined : "Turn on a built-in feed in Manage feeds to get these."
      }
    >
      <ListGroup>
        <ListRow
          icon="flash-outline"
          title="Show on the island"
          subtitle="8 seconds, at most every 15 min"
          accessory={
            <Toggle
              label="Show breaking news on the island"
              isOn={newsTakeover}
              onChange={(isOn) => islandSettings.updateSettings({ newsTakeover: isOn })}
            />
          }
        />
        <ListRow
          icon="bell-outline"
          title="Send a notification"
          accessory={
            <Toggle
              label="Send a notification for breaking news"
              isOn={newsNotify}
              onChange={setNewsNotify}
            />
          }
        />
      </ListGroup>
      {newsNotify && <NotificationsOffBanner />}
    </Section>
  );
}
