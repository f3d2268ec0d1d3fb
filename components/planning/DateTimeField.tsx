import type {ReactNode} from 'react';

import {DatePicker} from 'components/form/DatePicker';
import {FieldButton} from 'components/planning/FieldButton';
import {ARCHIVE_START_YEAR} from 'domain/history/kpArchive';
import type {NamedLocation} from 'domain/location';
import {changeScheduleTime, getScheduleTime, type Schedule} from 'domain/planning/schedule';
import {useDisclosure} from 'hooks/useDisclosure';
import {useFormatter} from 'hooks/useFormatter';

const MIN_TIME = Date.UTC(ARCHIVE_START_YEAR, 0);
const MAX_TIME = Date.UTC(2100, 0);

interface DateTimeFieldProps {
  location: NamedLocation;
  value: Schedule;
  onChange: (schedule: Schedule) => void;
  /** When set, it is called instead of opening the picker. */
  onLockedPress?: () => void;
}

/** Edits the simulated time in the time zone of `location`. */
export function DateTimeField({location, value, onChange, onLockedPress}: DateTimeFieldProps): ReactNode {
  const {timeZone} = location;
  const {formatDate, formatTime} = useFormatter(timeZone);
  const [isPickerOpen, openPicker, closePicker] = useDisclosure();
  const time = getScheduleTime(value, timeZone);

  function handleConfirm(chosenTime: number): void {
    closePicker();
    onChange(changeScheduleTime(value, chosenTime, timeZone));
  }

  return (
    <>
      <FieldButton
        icon="calendar-outline"
        label="Date and time"
        value={formatDate(time, 'd MMM')}
        detail={formatTime(time)}
        onPress={onLockedPress ?? openPicker}
      />
      {isPickerOpen && (
        <DatePicker
          title="Local date and time"
          mode="datetime"
          value={time}
          timeZone={timeZone}
          minTime={MIN_TIME}
          maxTime={MAX_TIME}
          onConfirm={handleConfirm}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
