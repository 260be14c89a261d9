import { type ReactElement, useState } from "react";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { getSourceId } from "@/core/prices/ticker";
import type { DevEnvironmentProps } from "@/dev/devEnvironment";
import { ControlButton, ControlChoice, ControlSection } from "./ControlSection";

const TICKER_OPTIONS = ["crypto:BTC", "crypto:ETH", "mkt:AAPL", "mkt:NVDA", "mkt:VOD.L"].map(
  (tickerId) => ({ value: tickerId, label: getDisplaySymbol(tickerId) }),
);

const MOVES = [
  { label: "−3.5%", changePct: -3.5 },
  { label: "−1.2%", changePct: -1.2 },
  { label: "+1.2%", changePct: 1.2 },
  { label: "+3.5%", changePct: 3.5 },
];

export function MarketControls({ environment: { phone } }: DevEnvironmentProps): ReactElement {
  const [tickerId, setTickerId] = useState("crypto:BTC");
  const setMarketOpen = (isOpen: boolean): Promise<void> =>
    phone.sendControl("market-open", { tickerId, isOpen });
  return (
    <ControlSection title="Market">
      <ControlChoice
        label="Ticker"
        options={TICKER_OPTIONS}
        value={tickerId}
        onChange={setTickerId}
      />
      {MOVES.map(({ label, changePct }) => (
        <ControlButton
          key={label}
          label={label}
          onPress={() => phone.sendControl("move-price", { tickerId, changePct })}
        />
      ))}
      {getSourceId(tickerId) === "market" && (
        <>
          <ControlButton label="Close market" onPress={() => setMarketOpen(false)} />
          <ControlButton label="Open market" onPress={() => setMarketOpen(true)} />
        </>
      )}
    </ControlSection>
  );
}
