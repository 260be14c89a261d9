import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { EqualColumns } from "@/components/ui/EqualColumns";
import { IconTile } from "@/components/ui/IconTile";
import { formatInteger } from "@/core/portfolio/formatFigures";
import { countLots } from "@/core/portfolio/holding";
import type { ImportPlan } from "@/core/portfolio/planImport";
import { useLocale } from "@/hooks/useRuntime";
import { Statistic } from "../Statistic";
import { getRejections } from "./buildReviewItems";

interface ImportSummaryProps {
  fileName: string;
  plan: ImportPlan;
}

export function ImportSummary({ fileName, plan }: ImportSummaryProps): ReactElement {
  const locale = useLocale();
  return (
    <Card testID="import-summary" style={styles.card}>
      <View style={styles.file}>
        <IconTile name="file-delimited-outline" size={40} />
        <View accessible style={styles.fileTexts}>
          <AppText variant="title" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </AppText>
          <AppText variant="secondary" tone="muted">
            Nothing is saved until you import.
          </AppText>
        </View>
      </View>
      <EqualColumns>
        <Statistic label="New lots" value={formatInteger(countLots(plan.additions), locale)} />
        <Statistic label="Already held" value={formatInteger(plan.duplicateCount, locale)} />
        <Statistic label="Rejected" value={formatInteger(getRejections(plan).length, locale)} />
      </EqualColumns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  file: { flexDirection: "row", alignItems: "center", gap: 12 },
  fileTexts: { flex: 1 },
});
