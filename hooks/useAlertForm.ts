import { useState } from "react";
import { useStore } from "zustand";
import { shallow, useShallow } from "zustand/shallow";
import { type AlertCondition, MAX_ALERT_RULES } from "@/core/alerts/alertRule";
import {
  type AlertFormResult,
  type AlertFormValues,
  getAlertFormValues,
  parseAlertForm,
} from "@/core/alerts/parseAlertForm";
import type { SaveRuleOutcome } from "@/stores/alerts/alertRulesStore";
import { saveAlertRule } from "@/stores/alerts/saveAlertRule";
import { useLocale, useRuntime } from "./useRuntime";

const SAVE_ERROR_BY_OUTCOME: Record<SaveRuleOutcome, string | null> = {
  saved: null,
  duplicate: "You already have this alert.",
  full: `Skerry holds up to ${MAX_ALERT_RULES} alerts. Delete one first.`,
};

interface AlertForm extends AlertFormResult {
  values: AlertFormValues;
  watchedTickerIds: string[];
  hasChanges: boolean;
  saveError: string | null;
  changeValues(changes: Partial<AlertFormValues>): void;
  /** `errors` is empty until this or `submitForm` is called, so half-typed text is not flagged. */
  revealErrors(): void;
  /** Returns whether the rule was saved. */
  submitForm(): boolean;
}

export function useAlertForm(initialCondition: AlertCondition, ruleId?: string): AlertForm {
  const runtime = useRuntime();
  const locale = useLocale();
  const watchedTickerIds = useStore(
    runtime.stores.watchlist,
    useShallow(({ items }) => items.map((item) => item.ticker.id)),
  );
  const initialValues = getAlertFormValues(initialCondition, locale);
  const [values, setValues] = useState(initialValues);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const { condition, errors } = parseAlertForm(values, watchedTickerIds, locale);

  return {
    values,
    condition,
    watchedTickerIds,
    saveError,
    errors: areErrorsVisible ? errors : {},
    hasChanges: !shallow(values, initialValues),
    revealErrors: () => setAreErrorsVisible(condition === null),

    changeValues(changes) {
      setValues({ ...values, ...changes });
      setSaveError(null);
    },

    submitForm() {
      setAreErrorsVisible(true);
      if (!condition) return false;
      const outcome = saveAlertRule(runtime, condition, ruleId);
      setSaveError(SAVE_ERROR_BY_OUTCOME[outcome]);
      return outcome === "saved";
    },
  };
}
