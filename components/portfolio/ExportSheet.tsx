import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { type Option, SegmentedControl } from "@/components/ui/SegmentedControl";
import { type DecimalSeparator, getDecimalSeparator } from "@/core/format/decimalSeparator";
import { formatCount } from "@/core/portfolio/formatFigures";
import { countLots } from "@/core/portfolio/holding";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useHoldings } from "@/hooks/usePortfolio";
import { useLocale, useRuntime } from "@/hooks/useRuntime";
import { exportHoldings } from "@/stores/portfolio/exportHoldings";
import { HoldingsSheet } from "./HoldingsSheet";

const FORMAT_OPTIONS: Option<DecimalSeparator>[] = [
  { value: ".", label: "Commas" },
  { value: ",", label: "Semicolons" },
];

const DESCRIPTION_BY_SEPARATOR: Record<DecimalSeparator, string> = {
  ".": "Standard CSV, for spreadsheets that write numbers like 189.40.",
  ",": "For spreadsheets that write numbers with a decimal comma, like 189,40.",
};

interface ExportSheetProps {
  onClose: () => void;
}

export function ExportSheet({ onClose }: ExportSheetProps): ReactElement {
  const runtime = useRuntime();
  const locale = useLocale();
  const { colors } = useAppTheme();
  const lotCount = countLots(useHoldings());
  const [separator, setSeparator] = useState(() => getDecimalSeparator(locale));

  function shareFile(): void {
    onClose();
    exportHoldings(runtime, separator);
  }

  return (
    <HoldingsSheet
      title="Export to CSV"
      footer={
        <Button
          icon="export-variant"
          label={`Export ${formatCount(lotCount, "lot", locale)}`}
          isDisabled={lotCount === 0}
          onPress={shareFile}
        />
      }
      onClose={onClose}
    >
      <View style={[styles.track, { borderColor: colors.switchTrack }]}>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={separator}
          onChange={setSeparator}
        />
      </View>
      <AppText>{DESCRIPTION_BY_SEPARATOR[separator]}</AppText>
      <AppText variant="secondary" tone="muted">
        Skerry can import either format again. The file is not encrypted, so keep it somewhere you
        trust.
      </AppText>
    </HoldingsSheet>
  );
}

const styles = StyleSheet.create({
  track: { borderWidth: 1.5, borderRadius: 24 },
});
