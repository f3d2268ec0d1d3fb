import type {DatePickerAdapters} from 'services/datePicker';

export function createDeviceDatePickerAdapters(): DatePickerAdapters {
  return {};
}
