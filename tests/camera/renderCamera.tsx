import {CAMERA_SETTINGS_STORE} from 'storage/cameraSettings';
import {createAppServices, renderApp} from 'tests/renderApp';
import {updateStore} from 'tests/updateStore';

/** Opens the Camera tab with the timer off. `settings` are developer options. */
export async function renderCamera(settings = {}) {
  const services = await createAppServices(settings);
  await updateStore(services, CAMERA_SETTINGS_STORE, {timerS: 0});
  await renderApp(services, 'camera');
  return services;
}
