import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** At large text sizes, labels with more characters than this in total do not fit in a row. */
const MAX_LARGE_TEXT_ROW_LENGTH = 12;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const labelLength = options.map((option) => option.label).join("").length;
  const isStacked = useIsLargeText() && labelLength > MAX_LARGE_TEXT_ROW_LENGTH;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !isStacked && styles.row, { backgroundColor: colors.surface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: colors.primaryContainer }]}
            >
              <AppText
                variant="label"
                tone={isSelected ? "primary" : "muted"}
                isCentered
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: MIN_TOUCH_SIZE / 2 },
  row: { flexDirection: "row" },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 4 },
  segment: { flexGrow: 1, borderRadius: 18, paddingHorizontal: 10, justifyContent: "center" },
  label: { fontSize: 14 },
});
