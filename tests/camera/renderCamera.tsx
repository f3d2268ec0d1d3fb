import {fireEvent, screen} from '@testing-library/react-native';

import {CAMERA_SETTINGS_STORE} from 'storage/cameraSettings';
import {createAppServices, flushPendingWork, renderApp} from 'tests/renderApp';

/** Opens the Camera tab with the timer off. `settings` are developer options. */
export async function renderCamera(settings = {}) {
  const services = await createAppServices(settings);
  await services.getStore(CAMERA_SETTINGS_STORE).updateValue(cameraSettings => ({...cameraSettings, timerS: 0}));
  await renderApp(services, 'camera');
  return services;
}

export async function selectOption(name) {
  await fireEvent.press(screen.getByRole('radio', {name}));
  await flushPendingWork();
}
