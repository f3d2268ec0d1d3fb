export interface DatePickerAdapters {
  datePicker?: never;
}
