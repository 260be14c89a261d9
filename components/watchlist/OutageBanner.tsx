import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { Banner } from "@/components/ui/Banner";
import { useStores } from "@/hooks/useRuntime";
import { useUpdatedLabel } from "@/hooks/useUpdatedLabel";
import { getOutage, type Outage } from "@/stores/quotes/getOutage";

const TEXT_BY_SCOPE: Record<Outage["scope"], string> = {
  offline: "You're offline",
  all: "Prices aren't live",
  crypto: "Crypto isn't live",
  market: "Stocks aren't live",
  some: "Some prices aren't live",
};

function OutageMessage({ scope, updatedAt }: Outage): ReactElement {
  const updatedLabel = useUpdatedLabel(updatedAt ?? 0);
  return (
    <Banner
      icon="cloud-off-outline"
      text={TEXT_BY_SCOPE[scope]}
      detail={updatedAt === null ? undefined : updatedLabel}
    />
  );
}

export function OutageBanner(): ReactElement | null {
  const { watchlist, quotes } = useStores();
  const tickerIds = useStore(watchlist, (state) => state.items).map((item) => item.ticker.id);
  const outage = useStore(
    quotes,
    useShallow((state) => getOutage(tickerIds, state)),
  );
  return outage && <OutageMessage {...outage} />;
}
