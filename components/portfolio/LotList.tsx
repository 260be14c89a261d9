import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { EqualColumns } from "@/components/ui/EqualColumns";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { SECTION_GAP } from "@/constants/layout";
import { formatCount } from "@/core/portfolio/formatFigures";
import { type Holding, type Lot, sortLotsByDate } from "@/core/portfolio/holding";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";
import { useHoldingsVisibility } from "@/hooks/useHoldingsLock";
import { useLocale } from "@/hooks/useRuntime";
import { CardList } from "./CardList";
import { getCardRowEdges } from "./CardRow";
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
            <EqualColumns>
              <Button mode="tonal" icon="plus" label="Add lot" onPress={onAdd} />
              <Button mode="tonal" icon="call-split" label="Record split" onPress={onSplit} />
            </EqualColumns>
            <AppText role="heading" variant="label" tone="muted" style={styles.title}>
              {lotCount}
            </AppText>
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <ListGroup>
              <ListRow
                title="Delete holding"
                titleTone="loss"
                hasChevron={false}
                onPress={() => setIsConfirmingDelete(true)}
              />
            </ListGroup>
          </View>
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
  footer: { paddingTop: SECTION_GAP },
});
