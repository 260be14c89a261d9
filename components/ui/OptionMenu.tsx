import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { Option } from "./SegmentedControl";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

interface OptionMenuProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the selected option and opens a sheet with the others. */
export function OptionMenu<Value>({
  title,
  options,
  value,
  onChange,
}: OptionMenuProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${title}: ${selectedLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <AppText variant="secondary" tone="muted">
          {selectedLabel}
        </AppText>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => selectValue(option.value)}
              style={[styles.row, styles.option]}
            >
              <AppText tone={option.value === value ? "primary" : "default"}>
                {option.label}
              </AppText>
              {option.value === value && <Icon name="check" tone="primary" />}
            </Touchable>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 2 },
  option: { justifyContent: "space-between", marginVertical: -4, paddingRight: 6 },
});
