import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { SECTION_GAP } from "@/constants/layout";
import { formatCount } from "@/core/portfolio/formatFigures";
import { type Holding, type Lot, sortLotsByDate } from "@/core/portfolio/holding";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useHoldingsVisibility } from "@/hooks/useHoldingsLock";
import { useLocale } from "@/hooks/useRuntime";
import { CardList } from "./CardList";
import { getCardRowEdges } from "./CardRow";
import { FieldPair } from "./FieldPair";
import { HoldingSummary } from "./HoldingSummary";
import { LotRow } from "./LotRow";

interface LotListProps {
  holding: Holding;
  onAdd: () => void;
  onSplit: () => void;
  onEdit: (lot: Lot) => void;
  onDelete: () => void;
}

export function LotList({ holding, onAdd, onSplit, onEdit, onDelete }: LotListProps): ReactElement {
  const isVisible = useHoldingsVisibility() === "visible";
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const lots = useMemo(() => sortLotsByDate(holding.lots), [holding]);
  const lotCount = formatCount(lots.length, "lot", useLocale());
  return (
    <>
      <CardList
        data={lots}
        keyExtractor={(lot) => lot.id}
        renderItem={({ item, index }) => (
          <LotRow
            ticker={holding.ticker}
            lot={item}
            {...getCardRowEdges(index, lots.length)}
            onPress={() => onEdit(item)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <HoldingSummary holding={holding} />
            <FieldPair>
              <Button mode="tonal" icon="plus" label="Add lot" onPress={onAdd} />
              <Button mode="tonal" icon="call-split" label="Record split" onPress={onSplit} />
            </FieldPair>
            <AppText role="heading" variant="label" tone="muted" style={styles.title}>
              {lotCount}
            </AppText>
          </View>
        }
        ListFooterComponent={
          <Button
            mode="destructive"
            label="Delete holding"
            onPress={() => setIsConfirmingDelete(true)}
            style={styles.deleteButton}
          />
        }
      />
      {isConfirmingDelete && isVisible && (
        <ConfirmDialog
          title={`Delete ${getDisplaySymbol(holding.ticker.id)}?`}
          message={`This deletes ${lotCount} from your portfolio.`}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SECTION_GAP, paddingBottom: 8 },
  title: { paddingHorizontal: 4, paddingTop: 4 },
  deleteButton: { marginTop: 24 },
});
