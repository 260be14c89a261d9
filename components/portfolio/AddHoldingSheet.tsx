import { type ReactElement, useState } from "react";
import { shallow } from "zustand/shallow";
import { TickerPicker } from "@/components/search/TickerPicker";
import { Button } from "@/components/ui/Button";
import { EMPTY_LOT_FORM, parseLotForm } from "@/core/portfolio/lotForm";
import type { Ticker } from "@/core/prices/ticker";
import { useLocale, useRuntime } from "@/hooks/useRuntime";
import { addHolding } from "@/stores/portfolio/lotActions";
import { HoldingsSheet } from "./HoldingsSheet";
import { LotFormFields } from "./LotFormFields";
import { LotTickerHeader } from "./LotTickerHeader";

interface AddHoldingSheetProps {
  /** Without it, the sheet starts with a search. */
  ticker?: Ticker;
  onClose: () => void;
}

export function AddHoldingSheet({
  ticker: fixedTicker,
  onClose,
}: AddHoldingSheetProps): ReactElement {
  const runtime = useRuntime();
  const locale = useLocale();
  const [ticker, setTicker] = useState(fixedTicker);
  const [form, setForm] = useState(EMPTY_LOT_FORM);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  function saveLot(): void {
    setHasTriedSaving(true);
    const { fields } = parseLotForm(form, locale);
    if (ticker && fields && addHolding(runtime, ticker, fields)) onClose();
  }

  return (
    <HoldingsSheet
      title="Add holding"
      hasUnsavedChanges={!shallow(form, EMPTY_LOT_FORM)}
      footer={ticker && <Button label="Save holding" onPress={saveLot} />}
      onClose={onClose}
    >
      {ticker ? (
        <>
          <LotTickerHeader
            ticker={ticker}
            onChangeTicker={fixedTicker ? undefined : () => setTicker(undefined)}
          />
          <LotFormFields
            ticker={ticker}
            form={form}
            hasTriedSaving={hasTriedSaving}
            onChange={setForm}
          />
        </>
      ) : (
        <TickerPicker onPick={setTicker} />
      )}
    </HoldingsSheet>
  );
}
