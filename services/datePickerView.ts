import type { ComponentType } from "react";

export interface DatePickerProps {
  /** A calendar date as YYYY-MM-DD, like `maxDate` and the argument of `onChange`. */
  date: string;
  maxDate: string;
  accentColor: string;
  onChange: (date: string) => void;
}

/** An inline calendar. */
export type DatePickerView = ComponentType<DatePickerProps>;
