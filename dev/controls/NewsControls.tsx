import type { ReactElement } from "react";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { getFakeFeedUrl } from "@/dev/server/feeds/fakeFeeds";
import { ControlButton, ControlNote, ControlSection } from "./ControlSection";

export function NewsControls({ environment: { phone } }: DevEnvironmentProps): ReactElement {
  const customFeedUrl = getFakeFeedUrl(`${phone.gatewayUrl}/feeds`, "patient-investor");
  const setFeedBroken = (isBroken: boolean): Promise<void> =>
    phone.sendControl("feeds/broken", { outletId: "block-ledger", isBroken });
  return (
    <ControlSection title="News">
      <ControlButton
        label="Publish breaking news"
        onPress={() => phone.sendControl("feeds/breaking", {})}
      />
      <ControlButton label="Break Block Ledger" onPress={() => setFeedBroken(true)} />
      <ControlButton label="Repair Block Ledger" onPress={() => setFeedBroken(false)} />
      <ControlNote>
        The relay polls every minute and the app every 15, so advance the clock to see a change. A
        feed to add: {customFeedUrl}
      </ControlNote>
    </ControlSection>
  );
}
