import { type ReactElement, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { formatCalendarDate } from "@/core/portfolio/formatFigures";
import { useAppTheme } from "@/hooks/useAppTheme";
import { useToday } from "@/hooks/usePortfolio";
import { useServices } from "@/hooks/useRuntime";

interface DateFieldProps {
  label: string;
  /** YYYY-MM-DD, or an empty text for no date. */
  date: string;
  onChange: (date: string) => void;
}

export function DateField({ label, date, onChange }: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { colors } = useAppTheme();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const text = date ? formatCalendarDate(date) : "Optional";

  function toggleCalendar(): void {
    Keyboard.dismiss();
    // The calendar opens with today selected, and reports no change for a tap on the selected day.
    if (!date) onChange(today);
    setIsOpen(!isOpen);
  }

  function clearDate(): void {
    setIsOpen(false);
    onChange("");
  }

  return (
    <View style={[styles.box, { borderColor: isOpen ? colors.primary : colors.switchTrack }]}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${text}`}
          aria-expanded={isOpen}
          onPress={toggleCalendar}
          style={[styles.row, styles.target]}
        >
          <View style={styles.texts}>
            <AppText variant="secondary" tone="muted">
              {label}
            </AppText>
            <AppText tone={date ? "default" : "muted"} style={styles.value}>
              {text}
            </AppText>
          </View>
          {!date && <Icon name="calendar-blank-outline" tone="muted" />}
        </Touchable>
        {date !== "" && (
          <Button mode="text" label="Clear" accessibilityLabel="Clear date" onPress={clearDate} />
        )}
      </View>
      {isOpen && (
        <DatePicker
          date={date || today}
          maxDate={today}
          accentColor={colors.primary}
          onChange={onChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1.5, borderRadius: 16, paddingHorizontal: 14 },
  row: { flexDirection: "row", alignItems: "center" },
  target: { flex: 1, paddingVertical: 9 },
  texts: { flex: 1 },
  value: { fontSize: 17, paddingVertical: 3 },
});
