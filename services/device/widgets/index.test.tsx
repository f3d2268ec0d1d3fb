import {AppRegistry, Platform} from 'react-native';

import {createDeviceWidgetAdapters, registerWidgetHandler} from 'services/device/widgets';
import {androidWidgets} from 'services/device/widgets/androidWidgets';
import {iosWidgets} from 'services/device/widgets/iosWidgets';
import {createTestServices} from 'tests/createTestServices';

it("selects the platform's adapter", () => {
  expect(createDeviceWidgetAdapters().widgets).toBe({android: androidWidgets, ios: iosWidgets}[Platform.OS]);
});

it('registers the headless task on Android only', async () => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

  registerWidgetHandler(await createTestServices());

  expect(registerHeadlessTask).toHaveBeenCalledTimes({android: 1, ios: 0}[Platform.OS]);
});
