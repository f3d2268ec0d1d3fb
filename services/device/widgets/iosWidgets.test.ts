import {ExtensionStorage} from '@bacons/apple-targets';

import {iosWidgets} from 'services/device/widgets/iosWidgets';
import {getMessagePayload} from 'widgets/buildPayload';

const mockUserDefaults = new Map();

jest.mock('@bacons/apple-targets', () => ({
  ExtensionStorage: Object.assign(
    jest.fn(appGroup => ({
      get: key => mockUserDefaults.get(`${appGroup}/${key}`) ?? null,
      set: (key, value) => mockUserDefaults.set(`${appGroup}/${key}`, value),
    })),
    {reloadWidget: jest.fn()},
  ),
}));

beforeEach(() => {
  mockUserDefaults.clear();
  ExtensionStorage.reloadWidget.mockClear();
});

it('writes the payload to the App Group as one JSON string', async () => {
  const payload = getMessagePayload('locked');

  await iosWidgets.publishPayload(payload, 0);

  expect([...mockUserDefaults]).toEqual([['group.app.auroraalert/widgetPayload', JSON.stringify(payload)]]);
});

it('reloads the widgets after each change of the payload', async () => {
  await iosWidgets.publishPayload(getMessagePayload('noData'), 0);
  await iosWidgets.publishPayload(getMessagePayload('locked'), 0);

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(2);
});

it('does not reload the widgets for an unchanged payload', async () => {
  await iosWidgets.publishPayload(getMessagePayload('locked'), 0);
  await iosWidgets.publishPayload(getMessagePayload('locked'), 1);

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});
