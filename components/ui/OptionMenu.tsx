import { Fragment, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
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
          <View role="radiogroup" aria-label={title}>
            {options.map((option, index) => (
              <Fragment key={option.label}>
                {index > 0 && <Divider bold />}
                <Touchable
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
              </Fragment>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 2 },
  option: { minHeight: 52, justifyContent: "space-between", paddingRight: 6 },
});
