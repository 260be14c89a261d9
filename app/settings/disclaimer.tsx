import type { ReactElement } from "react";
import { type InfoItem, InfoList } from "@/components/settings/InfoList";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { PageIntro } from "@/components/ui/PageIntro";
import { Screen, ScreenContent } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { TERMS_OF_USE_URL } from "@/constants/appStoreUrls";
import { DISCLAIMER } from "@/constants/copy";
import { useOpenUrl } from "@/hooks/useOpenUrl";

const CAVEATS: InfoItem[] = [
  {
    icon: "chart-line",
    title: "Prices can be late or wrong",
    text: "They come from other companies. Check with your broker or exchange before you trade.",
  },
  {
    icon: "bell-outline",
    title: "Alerts can be missed",
    text: "They depend on your connection and on iOS, so they don't replace a stop order.",
  },
  {
    icon: "chart-donut",
    title: "Profit and loss is an estimate",
    text: "It uses the costs you enter and leaves out taxes, dividends and currency conversion.",
  },
];

export default function DisclaimerScreen(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Screen>
      <StackHeader title="Disclaimer" />
      <ScreenContent>
        <PageIntro icon="scale-balance" title="Before you trade" message={DISCLAIMER} />
        <InfoList items={CAVEATS} />
        <ListGroup>
          <ListRow
            icon="file-document-outline"
            title="Terms of Use"
            onPress={() => openUrl(TERMS_OF_USE_URL)}
          />
        </ListGroup>
      </ScreenContent>
    </Screen>
  );
}
