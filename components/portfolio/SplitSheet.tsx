import { type ReactElement, useMemo, useState } from "react";
import { shallow } from "zustand/shallow";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { EqualColumns } from "@/components/ui/EqualColumns";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import type { Holding } from "@/core/portfolio/holding";
import { EMPTY_SPLIT_FORM, parseSplitForm } from "@/core/portfolio/splitForm";
import { useLocale, useRuntime } from "@/hooks/useRuntime";
import { recordSplit } from "@/stores/portfolio/lotActions";
import { DateField } from "./DateField";
import { HoldingsSheet } from "./HoldingsSheet";
import { SplitPreview } from "./SplitPreview";

interface SplitSheetProps {
  holding: Holding;
  onClose: () => void;
}

export function SplitSheet({ holding, onClose }: SplitSheetProps): ReactElement {
  const runtime = useRuntime();
  const locale = useLocale();
  const [form, setForm] = useState(EMPTY_SPLIT_FORM);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const { changedLots, errors } = useMemo(
    () => parseSplitForm(form, holding.lots, locale),
    [form, holding, locale],
  );
  const shownErrors = hasTriedSaving ? errors : {};

  function saveSplit(): void {
    setHasTriedSaving(true);
    if (!changedLots) return;
    recordSplit(runtime, holding, changedLots);
    onClose();
  }

  return (
    <HoldingsSheet
      title="Record a split"
      hasUnsavedChanges={!shallow(form, EMPTY_SPLIT_FORM)}
      footer={<Button label="Save split" onPress={saveSplit} />}
      onClose={onClose}
    >
      <Section footnote="A 4-for-1 split gives 4 new shares for every 1 held. A 1-for-10 reverse split gives 1 for every 10.">
        <EqualColumns>
          <TextField
            label="New shares"
            inputMode="decimal"
            placeholder="0"
            autoFocus
            value={form.newCount}
            error={shownErrors.newCount}
            onChangeText={(newCount) => setForm({ ...form, newCount })}
          />
          <TextField
            label="For every"
            inputMode="decimal"
            unit="held"
            value={form.oldCount}
            error={shownErrors.oldCount}
            onChangeText={(oldCount) => setForm({ ...form, oldCount })}
          />
        </EqualColumns>
      </Section>
      <Section footnote="Lots bought on or after this date stay as they are.">
        <DateField
          label="Split date"
          date={form.effectiveDate}
          onChange={(effectiveDate) => setForm({ ...form, effectiveDate })}
        />
      </Section>
      {errors.effectiveDate && (
        <AppText role="alert" variant="secondary" tone="loss">
          {errors.effectiveDate}
        </AppText>
      )}
      <SplitPreview holding={holding} changedLots={changedLots} />
    </HoldingsSheet>
  );
}
