import Big from "big.js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { EqualColumns } from "@/components/ui/EqualColumns";
import { TextField } from "@/components/ui/TextField";
import { formatPrice } from "@/core/format/formatPrice";
import { UNIT_NAMES_BY_CURRENCY } from "@/core/portfolio/csv/costUnit";
import { createFigureFormatter } from "@/core/portfolio/formatFigures";
import { formatAmountInput, type LotForm, parseLotForm } from "@/core/portfolio/lotForm";
import type { Ticker } from "@/core/prices/ticker";
import { useQuote, useQuoteSubscription } from "@/hooks/useQuote";
import { useLocale } from "@/hooks/useRuntime";
import { DateField } from "./DateField";

interface LotFormFieldsProps {
  ticker: Ticker;
  form: LotForm;
  hasTriedSaving: boolean;
  onChange: (form: LotForm) => void;
}

export function LotFormFields({
  ticker,
  form,
  hasTriedSaving,
  onChange,
}: LotFormFieldsProps): ReactElement {
  const locale = useLocale();
  useQuoteSubscription([ticker.id]);
  const quote = useQuote(ticker.id);
  const currency = quote?.currency ?? ticker.currency;
  const { fields, errors } = parseLotForm(form, locale);
  const shownErrors = hasTriedSaving ? errors : {};
  const unitNames = ticker.kind === "stock" ? UNIT_NAMES_BY_CURRENCY[currency ?? ""] : undefined;
  const totalCost = fields && Big(fields.quantity).times(fields.costPerUnit);

  return (
    <>
      <View>
        <EqualColumns>
          <TextField
            label="Quantity"
            inputMode="decimal"
            placeholder="0"
            autoFocus={form.quantity === ""}
            value={form.quantity}
            error={shownErrors.quantity}
            onChangeText={(quantity) => onChange({ ...form, quantity })}
          />
          <TextField
            label="Cost per unit"
            inputMode="decimal"
            placeholder="0"
            unit={currency ?? undefined}
            value={form.costPerUnit}
            error={shownErrors.costPerUnit}
            onChangeText={(costPerUnit) => onChange({ ...form, costPerUnit })}
          />
        </EqualColumns>
        <View style={styles.hints}>
          <AppText variant="secondary" tone="muted" isNumeric>
            Total cost {createFigureFormatter({ locale, currency }).formatMoney(totalCost)}
          </AppText>
          {quote && (
            <Chip
              label={`Use ${formatPrice(quote.price, { locale, currency })}`}
              accessibilityLabel="Use the current price"
              onPress={() => {
                const costPerUnit = formatAmountInput(Big(quote.price).toFixed(), locale);
                onChange({ ...form, costPerUnit });
              }}
            />
          )}
        </View>
        {(unitNames || !currency) && (
          <AppText variant="secondary" tone="warning" style={styles.unitNote}>
            {unitNames
              ? `Enter the cost in ${unitNames.major}, not ${unitNames.minor}.`
              : "Enter the cost in the currency that this ticker trades in."}
          </AppText>
        )}
      </View>
      <DateField
        label="Purchase date"
        date={form.purchaseDate}
        onChange={(purchaseDate) => onChange({ ...form, purchaseDate })}
      />
      <TextField
        label="Note"
        placeholder="Optional"
        value={form.note}
        error={errors.note}
        onChangeText={(note) => onChange({ ...form, note })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hints: {
    minHeight: 44,
    marginTop: 4,
    marginBottom: -6,
    paddingLeft: 4,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  unitNote: { paddingHorizontal: 4, marginTop: 6 },
});
