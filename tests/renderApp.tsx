import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {App} from 'App';
import {MemoryStorage} from 'dev/fakes/MemoryStorage';
import {createFakeServices} from 'dev/fakeServices';
import {seedOnboardedState} from 'dev/seedState';
import {LINK_PREFIX} from 'routes';
import {createTestDevState} from 'tests/createTestServices';

const NOT_ASKED_PERMISSIONS = {
  locationPermission: 'willGrant',
  backgroundLocationPermission: 'willGrant',
  notificationPermission: 'willGrant',
};

/** Returns the services of a fresh install. The parameters are those of createTestDevState. */
export function createFreshInstallServices(settings = {}, scenarioChanges = {}) {
  return createFakeServices(
    createTestDevState({...NOT_ASKED_PERMISSIONS, ...settings}, scenarioChanges),
    new MemoryStorage(),
  );
}

/** Returns the services of an onboarded user. The parameters are those of createTestDevState. */
export async function createAppServices(settings = {}, scenarioChanges = {}) {
  const services = createFakeServices(createTestDevState(settings, scenarioChanges), new MemoryStorage());
  await seedOnboardedState(services);
  return services;
}

/** Lets the work that the fakes complete without delay finish: storage, requests and the alert check. */
export async function flushPendingWork() {
  for (let roundIndex = 0; roundIndex < 5; roundIndex++) {
    await act(() => new Promise(resolve => setTimeout(resolve, 1)));
  }
}

/** Renders the whole app with its real navigator. `path` opens a screen by its deep link, for example `forecast`. */
export async function renderApp(services, path?) {
  services.system.launchUrl = path ? LINK_PREFIX + path : null;
  const result = await render(<App services={services} />);
  await flushPendingWork();
  return result;
}

/** Moves the rendered app to `background` or back to `active`. */
export async function changeAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  await act(() => listeners.forEach(([, listener]) => listener(state)));
  await flushPendingWork();
}

/** Presses the control with `role` whose accessible name matches `name`, and waits for the work that it starts. */
export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, {name}));
  await flushPendingWork();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectOption(name) {
  return pressControl('radio', name);
}
