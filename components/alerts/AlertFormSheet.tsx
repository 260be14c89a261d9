import type { ReactElement } from "react";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EqualColumns } from "@/components/ui/EqualColumns";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import type { AlertRule } from "@/core/alerts/alertRule";
import { useAlertForm } from "@/hooks/useAlertForm";
import { DeleteAlertButton } from "./DeleteAlertButton";
import { TickerChoices } from "./TickerChoices";
import { TriggerPriceHint } from "./TriggerPriceHint";

const DEFAULT_MOVE = { thresholdPct: 3, windowMin: 15 };

interface AlertFormSheetProps {
  /** The ticker that is selected at first. */
  tickerId: string;
  /** The rule to edit. Without one, the form creates a rule. */
  rule?: AlertRule;
  onClose: () => void;
}

export function AlertFormSheet({ tickerId, rule, onClose }: AlertFormSheetProps): ReactElement {
  const form = useAlertForm(rule ?? { tickerId, ...DEFAULT_MOVE }, rule?.id);

  function saveAndClose(): void {
    if (form.submitForm()) onClose();
  }

  const footer = (
    <>
      {form.saveError && (
        <AppText role="alert" variant="secondary" tone="loss" isCentered>
          {form.saveError}
        </AppText>
      )}
      <EqualColumns>
        {rule && <DeleteAlertButton rule={rule} onDeleted={onClose} />}
        <Button label="Save alert" onPress={saveAndClose} />
      </EqualColumns>
    </>
  );

  return (
    <Sheet
      title={rule ? "Edit alert" : "New alert"}
      hasUnsavedChanges={form.hasChanges}
      footer={footer}
      onClose={onClose}
    >
      <TickerChoices
        tickerIds={form.watchedTickerIds}
        selectedTickerId={form.values.tickerId}
        error={form.errors.tickerId}
        onSelect={(selectedId) => form.changeValues({ tickerId: selectedId })}
      />
      <EqualColumns>
        <TextField
          label="Moves by"
          unit="%"
          inputMode="decimal"
          selectTextOnFocus
          value={form.values.thresholdText}
          error={form.errors.thresholdText}
          onChangeText={(thresholdText) => form.changeValues({ thresholdText })}
          onBlur={form.revealErrors}
        />
        <TextField
          label="Within"
          unit="min"
          inputMode="numeric"
          selectTextOnFocus
          value={form.values.windowText}
          error={form.errors.windowText}
          onChangeText={(windowText) => form.changeValues({ windowText })}
          onBlur={form.revealErrors}
        />
      </EqualColumns>
      <TriggerPriceHint tickerId={form.values.tickerId} condition={form.condition} />
    </Sheet>
  );
}
