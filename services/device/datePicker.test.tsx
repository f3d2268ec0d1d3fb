import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {createDeviceDatePickerAdapters} from 'services/device/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn()},
}));

const INITIAL_TIME = Date.parse('2027-03-08T22:00:00Z');
const PICKED_DATE = new Date('2027-03-10T22:00:00Z');
const PICKED_DATE_TIME = new Date('2027-03-10T20:30:00Z');

async function renderPicker(platform, changes = {}) {
  jest.clearAllMocks();
  const replacement = jest.replaceProperty(Platform, 'OS', platform);
  const {DatePickerView} = createDeviceDatePickerAdapters();
  replacement.restore();
  const callbacks = {onConfirm: jest.fn(), onCancel: jest.fn()};
  await render(
    <DatePickerView
      title="When"
      mode="datetime"
      value={INITIAL_TIME}
      timeZone="Europe/Oslo"
      timeFormat="24h"
      {...callbacks}
      {...changes}
    />,
  );
  return callbacks;
}

function getIosProps() {
  return DateTimePicker.mock.lastCall[0];
}

function getAndroidProps() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

describe('on iOS', () => {
  it('confirms the selection with Done', async () => {
    const {onConfirm} = await renderPicker('ios');

    await act(() => getIosProps().onValueChange({}, PICKED_DATE));
    await fireEvent.press(screen.getByRole('button', {name: 'Done'}));

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE.getTime()]]);
  });

  it('selects a 12-hour clock through the locale', async () => {
    await renderPicker('ios', {timeFormat: '12h'});

    expect(getIosProps().locale).toBe('en_US');
  });

  it('passes a fixed offset as a GMT zone name', async () => {
    await renderPicker('ios', {timeZone: '-07:00'});

    expect(getIosProps().timeZoneName).toBe('GMT-0700');
  });
});

describe('on Android', () => {
  it('passes the zone, the time format and the limits', async () => {
    await renderPicker('android', {minTime: INITIAL_TIME, maxTime: PICKED_DATE.getTime()});

    expect(getAndroidProps()).toMatchObject({
      mode: 'date',
      timeZoneName: 'Europe/Oslo',
      is24Hour: true,
      minimumDate: new Date(INITIAL_TIME),
      maximumDate: PICKED_DATE,
    });
  });

  it('opens the time dialog on the picked date, and confirms after both', async () => {
    const {onConfirm} = await renderPicker('android');

    getAndroidProps().onValueChange({}, PICKED_DATE);
    getAndroidProps().onValueChange({}, PICKED_DATE_TIME);

    expect(getAndroidProps()).toMatchObject({mode: 'time', value: PICKED_DATE});
    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE_TIME.getTime()]]);
  });

  it.each(['onDismiss', 'onError'])('cancels after %s', async callbackName => {
    const {onCancel} = await renderPicker('android');

    getAndroidProps()[callbackName]();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
});
