import type {ReactNode} from 'react';

import {DatePicker} from 'components/form/DatePicker';
import {FieldButton} from 'components/planning/FieldButton';
import type {NamedLocation} from 'domain/location';
import {changeScheduleTime, getScheduleTime, type Schedule} from 'domain/planning/schedule';
import {useDisclosure} from 'hooks/useDisclosure';
import {useFormatter} from 'hooks/useFormatter';

interface DateTimeFieldProps {
  location: NamedLocation;
  value: Schedule;
  onChange: (schedule: Schedule) => void;
}

/** Edits the simulated time in the time zone of `location`. */
export function DateTimeField({location, value, onChange}: DateTimeFieldProps): ReactNode {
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
        value={`${formatDate(time, 'd MMM')}, ${formatTime(time)}`}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <DatePicker
          title="Local date and time"
          mode="datetime"
          value={time}
          timeZone={timeZone}
          onConfirm={handleConfirm}
          onCancel={closePicker}
        />
      )}
    </>
  );
}
