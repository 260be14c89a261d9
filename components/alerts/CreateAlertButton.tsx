import { useRouter } from "expo-router";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import type { Ticker } from "@/core/prices/ticker";
import { useIsWatched } from "@/hooks/useIsWatched";
import { useRuntime } from "@/hooks/useRuntime";
import { addToWatchlist } from "@/stores/watchlist/addToWatchlist";

interface CreateAlertButtonProps {
  ticker: Ticker;
}

/** Opens the alert form for `ticker`, after offering to add it to the watchlist if necessary. */
export function CreateAlertButton({ ticker }: CreateAlertButtonProps): ReactElement {
  const runtime = useRuntime();
  const router = useRouter();
  const isWatched = useIsWatched(ticker.id);
  const [isConfirmingAdd, setIsConfirmingAdd] = useState(false);

  function openForm(): void {
    router.push({ pathname: "/settings/alerts", params: { tickerId: ticker.id } });
  }

  function addTickerAndOpenForm(): void {
    setIsConfirmingAdd(false);
    if (addToWatchlist(runtime, ticker)) openForm();
  }

  return (
    <>
      <Button
        icon="bell-outline"
        label="Create alert"
        onPress={isWatched ? openForm : () => setIsConfirmingAdd(true)}
      />
      {isConfirmingAdd && (
        <ConfirmDialog
          title={`Add ${getDisplaySymbol(ticker.id)} to your watchlist?`}
          message="Alerts follow the tickers in your watchlist."
          confirmLabel="Add and continue"
          isDestructive={false}
          onConfirm={addTickerAndOpenForm}
          onCancel={() => setIsConfirmingAdd(false)}
        />
      )}
    </>
  );
}
