import { type ReactElement, useState } from "react";
import { shallow } from "zustand/shallow";
import { Button } from "@/components/ui/Button";
import { EqualColumns } from "@/components/ui/EqualColumns";
import type { Lot } from "@/core/portfolio/holding";
import { buildLotForm, parseLotForm } from "@/core/portfolio/lotForm";
import type { Ticker } from "@/core/prices/ticker";
import { useLocale, useRuntime } from "@/hooks/useRuntime";
import { HoldingsSheet } from "./HoldingsSheet";
import { LotFormFields } from "./LotFormFields";
import { LotTickerHeader } from "./LotTickerHeader";

interface EditLotSheetProps {
  ticker: Ticker;
  lot: Lot;
  onDelete: () => void;
  onClose: () => void;
}

export function EditLotSheet({ ticker, lot, onDelete, onClose }: EditLotSheetProps): ReactElement {
  const runtime = useRuntime();
  const locale = useLocale();
  const savedForm = buildLotForm(lot, locale);
  const [form, setForm] = useState(savedForm);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);

  function saveLot(): void {
    setHasTriedSaving(true);
    const { fields } = parseLotForm(form, locale);
    if (!fields) return;
    runtime.stores.holdings.replaceLots(ticker.id, [{ ...lot, ...fields }]);
    onClose();
  }

  return (
    <HoldingsSheet
      title="Edit lot"
      hasUnsavedChanges={!shallow(form, savedForm)}
      footer={
        <EqualColumns>
          <Button
            mode="destructive"
            label="Delete"
            accessibilityLabel="Delete lot"
            onPress={onDelete}
          />
          <Button label="Save lot" onPress={saveLot} />
        </EqualColumns>
      }
      onClose={onClose}
    >
      <LotTickerHeader ticker={ticker} />
      <LotFormFields
        ticker={ticker}
        form={form}
        hasTriedSaving={hasTriedSaving}
        onChange={setForm}
      />
    </HoldingsSheet>
  );
}
