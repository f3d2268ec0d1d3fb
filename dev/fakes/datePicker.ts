import type {DevState} from 'dev/devState';
import type {DatePickerAdapters} from 'services/datePicker';

export type FakeDatePickerAdapters = DatePickerAdapters;

export function createFakeDatePickerAdapters(_devState: DevState): FakeDatePickerAdapters {
  return {};
}
