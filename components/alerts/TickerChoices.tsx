import { type ReactElement, useRef } from "react";
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
} from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Chip, ChipGroup } from "@/components/ui/Chip";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { getDisplaySymbol } from "@/core/prices/getDisplaySymbol";

/** A partly visible row shows that the list scrolls, and the fields stay above the keyboard. */
const VISIBLE_ROW_COUNT = 2.6;

interface TickerChoicesProps {
  tickerIds: string[];
  selectedTickerId: string;
  error?: string;
  onSelect: (tickerId: string) => void;
}

export function TickerChoices({
  tickerIds,
  selectedTickerId,
  error,
  onSelect,
}: TickerChoicesProps): ReactElement {
  const scrollRef = useRef<ScrollViewInstance>(null);

  function revealSelectedChip(tickerId: string, { nativeEvent }: LayoutChangeEvent): void {
    if (tickerId !== selectedTickerId) return;
    const y = Math.max(0, nativeEvent.layout.y - MIN_TOUCH_SIZE);
    scrollRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <View>
      <AppText variant="label" tone="muted" style={styles.text}>
        Ticker
      </AppText>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" style={styles.choices}>
        <ChipGroup>
          {tickerIds.map((tickerId) => (
            <View key={tickerId} onLayout={(event) => revealSelectedChip(tickerId, event)}>
              <Chip
                label={getDisplaySymbol(tickerId)}
                isSelected={tickerId === selectedTickerId}
                onPress={() => onSelect(tickerId)}
              />
            </View>
          ))}
        </ChipGroup>
      </ScrollView>
      {error && (
        <AppText role="alert" variant="secondary" tone="loss" style={styles.text}>
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: 4, paddingBottom: 2 },
  choices: { maxHeight: VISIBLE_ROW_COUNT * MIN_TOUCH_SIZE },
});
