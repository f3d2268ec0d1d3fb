import type {ComponentType} from 'react';

import type {DisplaySettings} from 'content/format';

/** All times are epoch milliseconds. */
export interface DatePickerViewProps {
  title: string;
  mode: 'time' | 'datetime';
  /** The initial selection. */
  value: number;
  /** The zone in which the user reads and enters the date and time: an IANA name or an offset such as `-07:00`. */
  timeZone: string;
  timeFormat: DisplaySettings['timeFormat'];
  minTime?: number;
  maxTime?: number;
  onConfirm: (time: number) => void;
  onCancel: () => void;
}

export interface DatePickerAdapters {
  /** A modal picker that is open while it is mounted. Screens use it through components/form/DatePicker. */
  DatePickerView: ComponentType<DatePickerViewProps>;
}
