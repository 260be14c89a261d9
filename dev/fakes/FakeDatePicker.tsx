import { addMonths } from "date-fns/addMonths";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { endOfMonth } from "date-fns/endOfMonth";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { startOfMonth } from "date-fns/startOfMonth";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { CircleButton } from "@/components/ui/CircleButton";
import { Touchable } from "@/components/ui/Touchable";
import { useAppTheme } from "@/hooks/useAppTheme";
import type { DatePickerProps } from "@/services/datePickerView";

const WEEKDAYS = ["SUN", "MON", "TUE", "WED", "THU", "FRI", "SAT"];
const COLUMN_WIDTH_PCT = 14.28;

/** A stand-in for the inline calendar of iOS. */
export function FakeDatePicker({
  date,
  maxDate,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  const { colors } = useAppTheme();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(date)));

  function renderDay(day: Date): ReactElement {
    const dayDate = format(day, "yyyy-MM-dd");
    const isSelected = dayDate === date;
    return (
      <Touchable
        key={dayDate}
        aria-label={format(day, "MMMM d, yyyy")}
        disabled={dayDate > maxDate}
        onPress={() => onChange(dayDate)}
        style={[styles.cell, dayDate > maxDate && styles.disabled]}
      >
        <View style={[styles.day, isSelected && { backgroundColor: accentColor }]}>
          <AppText style={isSelected && { color: colors.onPrimary }}>{day.getDate()}</AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="title" style={styles.month}>
          {format(month, "MMMM yyyy")}
        </AppText>
        <CircleButton
          icon="chevron-left"
          label="Previous month"
          size={32}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <CircleButton
          icon="chevron-right"
          label="Next month"
          size={32}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View style={styles.grid}>
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} variant="caption" tone="muted" isCentered style={styles.cell}>
            {weekday}
          </AppText>
        ))}
        <View style={{ width: `${month.getDay() * COLUMN_WIDTH_PCT}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center" },
  month: { flex: 1, paddingLeft: 8 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: `${COLUMN_WIDTH_PCT}%`, alignItems: "center", paddingVertical: 2 },
  day: { width: 40, height: 40, borderRadius: 20, alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.3 },
});
