import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import type { ReactElement } from "react";
import type { DatePickerProps } from "../datePickerView";

export function IosDatePicker({
  date,
  maxDate,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  // The picker, parseISO and lightFormat all use the phone's zone, so the day never shifts.
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(date)}
      maximumDate={parseISO(`${maxDate}T23:59:59`)}
      accentColor={accentColor}
      onValueChange={(_event, pickedDate) => onChange(lightFormat(pickedDate, "yyyy-MM-dd"))}
    />
  );
}
