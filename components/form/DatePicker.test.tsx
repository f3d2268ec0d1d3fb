import {act, render} from '@testing-library/react-native';

import {DatePicker} from 'components/form/DatePicker';
import {ServicesContext} from 'hooks/useServices';
import {createTestServices} from 'tests/createTestServices';

const MIN_TIME = Date.parse('2027-03-08T22:00:00Z');

it('limits a confirmed time to minTime', async () => {
  const services = {...(await createTestServices()), DatePickerView: jest.fn(() => null)};
  const onConfirm = jest.fn();
  await render(
    <ServicesContext value={services}>
      <DatePicker mode="datetime" value={MIN_TIME} minTime={MIN_TIME} timeZone="UTC" onConfirm={onConfirm} />
    </ServicesContext>,
  );

  await act(() => services.DatePickerView.mock.lastCall[0].onConfirm(MIN_TIME - 1));

  expect(onConfirm).toHaveBeenCalledWith(MIN_TIME);
});
