import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { Option } from "@/components/ui/SegmentedControl";
import { Touchable } from "@/components/ui/Touchable";
import { FONT_FAMILIES } from "@/constants/typography";
import { usePreviewColors } from "@/dev/preview/previewColors";

interface ControlSectionProps extends PropsWithChildren {
  title: string;
}

export function ControlSection({ title, children }: ControlSectionProps): ReactElement {
  const colors = usePreviewColors();
  return (
    <View style={[styles.section, { backgroundColor: colors.panel }]}>
      <Text role="heading" style={[styles.title, { color: colors.text }]}>
        {title}
      </Text>
      <View style={styles.wrap}>{children}</View>
    </View>
  );
}

interface ControlButtonProps {
  label: string;
  onPress: () => void;
  /** Makes the button a switch. */
  isOn?: boolean;
  accessibilityLabel?: string;
}

export function ControlButton({
  label,
  onPress,
  isOn,
  accessibilityLabel = label,
}: ControlButtonProps): ReactElement {
  const colors = usePreviewColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isOn}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: isOn ? colors.selected : colors.control }]}
    >
      <Text style={[styles.text, { color: isOn ? colors.onSelected : colors.text }]}>{label}</Text>
    </Touchable>
  );
}

interface ControlChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row of buttons, each with the accessible name "<label>: <option>". */
export function ControlChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ControlChoiceProps<Value>): ReactElement {
  const colors = usePreviewColors();
  return (
    <View style={styles.choice}>
      <Text style={[styles.text, styles.choiceLabel, { color: colors.mutedText }]}>{label}</Text>
      <View style={[styles.wrap, styles.options]}>
        {options.map((option) => (
          <ControlButton
            key={option.label}
            label={option.label}
            accessibilityLabel={`${label}: ${option.label}`}
            isOn={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

export function ControlNote({ children }: PropsWithChildren): ReactElement {
  const colors = usePreviewColors();
  return <Text style={[styles.text, styles.note, { color: colors.mutedText }]}>{children}</Text>;
}

const styles = StyleSheet.create({
  section: { borderRadius: 16, padding: 14, gap: 10 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14 },
  wrap: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  button: { borderRadius: 9, paddingHorizontal: 10, paddingVertical: 7 },
  text: { fontFamily: FONT_FAMILIES.medium, fontSize: 12.5 },
  choice: { width: "100%", flexDirection: "row" },
  choiceLabel: { width: 92, paddingTop: 7 },
  options: { flex: 1 },
  note: { width: "100%" },
});
