import type { ReactElement } from "react";
import { Pressable, ScrollView, StyleSheet, Text } from "react-native";
import { FONT_FAMILIES } from "@/constants/typography";

interface ChoiceRowProps<Value> {
  label: string;
  options: { name: string; value: Value }[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            style={[styles.option, isSelected && styles.selectedOption]}
            onPress={() => onChange(option.value)}
          >
            <Text style={[styles.name, isSelected && styles.selectedName]}>{option.name}</Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: 1, paddingRight: 12 },
  option: { height: 28, paddingHorizontal: 7, borderRadius: 14, justifyContent: "center" },
  selectedOption: { backgroundColor: "#FFFFFF" },
  name: { color: "#FFFFFF", fontFamily: FONT_FAMILIES.medium, fontSize: 11 },
  selectedName: { color: "#12161D" },
});
