import DateTimePicker, {
  type BaseProps,
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import {type ReactNode, useEffect, useEffectEvent, useState} from 'react';
import {Platform} from 'react-native';

import {ActionButton} from 'components/content/ActionButton';
import {Sheet} from 'components/content/Sheet';
import type {DatePickerAdapters, DatePickerViewProps} from 'services/datePicker';
import {logWarning} from 'utils/logger';

/** iOS has no `is24Hour`: the locale determines the clock. */
const IOS_LOCALES = {'24h': 'en_GB', '12h': 'en_US'};

/** Both platforms accept a fixed offset such as `-07:00` only as a name such as `GMT-0700`. */
function convertToNativeZone(timeZone: string): string {
  return /^[+-]/.test(timeZone) ? `GMT${timeZone.replace(':', '')}` : timeZone;
}

function createNativeProps({timeZone, minTime, maxTime}: DatePickerViewProps, time: number): BaseProps {
  return {
    value: new Date(time),
    timeZoneName: convertToNativeZone(timeZone),
    minimumDate: minTime === undefined ? undefined : new Date(minTime),
    maximumDate: maxTime === undefined ? undefined : new Date(maxTime),
  };
}

function IosDatePicker(props: DatePickerViewProps): ReactNode {
  const [time, setTime] = useState(props.value);

  function handleValueChange(_event: DateTimePickerChangeEvent, date: Date): void {
    setTime(date.getTime());
  }

  function handleConfirm(): void {
    props.onConfirm(time);
  }

  return (
    <Sheet title={props.title} onClose={props.onCancel}>
      <DateTimePicker
        {...createNativeProps(props, time)}
        mode={props.mode}
        display="spinner"
        themeVariant="dark"
        locale={IOS_LOCALES[props.timeFormat]}
        onValueChange={handleValueChange}
        style={{alignSelf: 'center'}}
      />
      <ActionButton label="Done" onPress={handleConfirm} />
    </Sheet>
  );
}

/** Android has no combined dialog, so `datetime` opens the time dialog after the date dialog. */
function openAndroidDialog(props: DatePickerViewProps, mode: 'date' | 'time', time: number): void {
  DateTimePickerAndroid.open({
    ...createNativeProps(props, time),
    mode,
    is24Hour: props.timeFormat === '24h',
    onValueChange: (_event, date) => {
      if (mode === 'date') {
        openAndroidDialog(props, 'time', date.getTime());
      } else {
        props.onConfirm(date.getTime());
      }
    },
    onDismiss: props.onCancel,
    onError: error => {
      logWarning(`DateTimePickerAndroid.open failed for mode=${mode}`, error);
      props.onCancel();
    },
  });
}

function AndroidDatePicker(props: DatePickerViewProps): ReactNode {
  const openFirstDialog = useEffectEvent(() =>
    openAndroidDialog(props, props.mode === 'time' ? 'time' : 'date', props.value),
  );
  useEffect(() => openFirstDialog(), []);
  return null;
}

export function createDeviceDatePickerAdapters(): DatePickerAdapters {
  return {DatePickerView: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker};
}
