import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import { HoldingsSheet } from "@/components/portfolio/HoldingsSheet";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LARGE_FONT_SCALE } from "@/constants/layout";
import { formatLongDate } from "@/core/format/formatLongDate";
import { formatClockTime } from "@/core/format/formatTime";
import { useRuntime } from "@/hooks/useRuntime";
import type { Backup } from "@/stores/backup/backupFile";
import { type ContentCounts, countContents, getBackupStates } from "@/stores/backup/backupStates";

const COUNT_ROWS: { key: keyof ContentCounts; label: string }[] = [
  { key: "tickerCount", label: "Watchlist tickers" },
  { key: "holdingCount", label: "Holdings" },
  { key: "lotCount", label: "Lots" },
  { key: "alertCount", label: "Alerts" },
  { key: "customFeedCount", label: "Feeds you added" },
];

interface RestorePreviewSheetProps {
  backup: Backup;
  isRestoring: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestorePreviewSheet({
  backup,
  isRestoring,
  onConfirm,
  onClose,
}: RestorePreviewSheetProps): ReactElement {
  const { services, stores } = useRuntime();
  const [currentCounts] = useState(() => countContents(getBackupStates(stores)));
  const backupCounts = countContents(backup.states);
  const tzOffsetMin = services.device.getTzOffsetMin(backup.createdAt);
  const date = formatLongDate(backup.createdAt, tzOffsetMin);
  const time = formatClockTime(backup.createdAt, tzOffsetMin);

  return (
    <HoldingsSheet
      title="Restore this backup?"
      onClose={onClose}
      footer={
        <Button
          mode="destructive"
          label="Replace my data"
          isLoading={isRestoring}
          onPress={onConfirm}
        />
      }
    >
      <AppText tone="muted">{`Made on ${date} at ${time}`}</AppText>
      <View>
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          <AppText
            variant="label"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            tone="muted"
            style={styles.count}
          >
            Now
          </AppText>
          <AppText
            variant="label"
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            tone="primary"
            style={styles.count}
          >
            Backup
          </AppText>
        </View>
        {COUNT_ROWS.map(({ key, label }) => (
          <View
            key={key}
            accessible
            aria-label={`${label}: ${currentCounts[key]} now, ${backupCounts[key]} in the backup`}
          >
            <Divider bold />
            <View style={styles.row}>
              <AppText style={styles.label}>{label}</AppText>
              <AppText tone="muted" isNumeric style={styles.count}>
                {currentCounts[key]}
              </AppText>
              <AppText variant="title" isNumeric style={styles.count}>
                {backupCounts[key]}
              </AppText>
            </View>
          </View>
        ))}
      </View>
      <Banner
        icon="alert-outline"
        text="The backup replaces all of these and your settings. This can't be undone."
      />
    </HoldingsSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: 10, gap: 8 },
  label: { flex: 1 },
  count: { minWidth: "20%", textAlign: "right" },
});
