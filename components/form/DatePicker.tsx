import type {ReactNode} from 'react';

import {useDisplaySettings} from 'hooks/useDisplaySettings';
import {useServices} from 'hooks/useServices';
import type {DatePickerViewProps} from 'services/datePicker';
import {clampValue} from 'utils/math';

type DatePickerProps = Omit<DatePickerViewProps, 'timeFormat'>;

/** The platform's modal picker in the user's time format. Mount it to open it; unmount it in both callbacks. */
export function DatePicker({onConfirm, ...viewProps}: DatePickerProps): ReactNode {
  const {DatePickerView} = useServices();
  const {timeFormat} = useDisplaySettings();

  function handleConfirm(time: number): void {
    // Android applies `minTime` and `maxTime` to the date only, not to the time of day.
    onConfirm(clampValue(time, viewProps.minTime ?? -Infinity, viewProps.maxTime ?? Infinity));
  }

  return <DatePickerView {...viewProps} timeFormat={timeFormat} onConfirm={handleConfirm} />;
}
