import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import type { AlertCondition } from "@/core/alerts/alertRule";
import { formatTriggerPrices } from "@/core/alerts/formatAlertRule";
import { useQuote } from "@/hooks/useQuote";
import { useLocale } from "@/hooks/useRuntime";

interface TriggerPriceHintProps {
  tickerId: string;
  /** Null while the form is invalid. */
  condition: AlertCondition | null;
}

export function TriggerPriceHint({ tickerId, condition }: TriggerPriceHintProps): ReactElement {
  const locale = useLocale();
  const quote = useQuote(tickerId);
  return (
    <AppText variant="secondary" tone="muted" style={styles.hint}>
      {quote && condition
        ? formatTriggerPrices(quote, condition.thresholdPct, locale)
        : "A move up or down sends one notification."}
      {quote && quote.delayMin > 0 && ` Prices are delayed by ${quote.delayMin} min.`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 4 },
});
