import {fireEvent, screen} from '@testing-library/react-native';

import {ALERT_SETTINGS_STORE} from 'storage/alertSettings';
import {PREFERENCES_STORE} from 'storage/preferences';
import {restartServices} from 'tests/createTestServices';
import {createAppServices, flushPendingWork, pressButton, pressControl, renderApp, selectOption} from 'tests/renderApp';
import {rejectStoreWrites, updateStore} from 'tests/updateStore';

async function renderSettings(subscription, alertSettings = {}) {
  const services = await createAppServices({scenario: 'daylight', subscription});
  await updateStore(services, ALERT_SETTINGS_STORE, alertSettings);
  await renderApp(services, 'settings');
  return services;
}

async function fireSliderEvent(eventName, kp) {
  const [slider] = screen.getByRole('adjustable').queryAll(element => element.type === 'RNCSlider');
  await fireEvent(slider, eventName, 3 * kp);
  await flushPendingWork();
}

function loadStoredValue(services, definition = ALERT_SETTINGS_STORE) {
  return restartServices(services).getStore(definition).loadValue();
}

it.each([
  ['Aurora Visible Now', 'visibleNow'],
  ['GO NOW', 'goNow'],
  ['Daytime heads-up', 'daytime'],
  ['Storm mode', 'stormMode'],
])('stores the switch "%s" when it changes', async (name, fieldName) => {
  const services = await renderSettings('pro');

  await pressControl('switch', name);

  expect(await loadStoredValue(services)).toEqual({...ALERT_SETTINGS_STORE.defaultValue, [fieldName]: false});
});

it('reverts a switch and shows a message when the write fails', async () => {
  const services = await renderSettings('free');
  rejectStoreWrites(services, ALERT_SETTINGS_STORE);

  await pressControl('switch', 'GO NOW');

  expect(screen.getByRole('switch', {name: 'GO NOW'})).toBeChecked();
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
});

it('stores the units and leaves the time format to the locale', async () => {
  const services = await renderSettings('free');

  await selectOption('Miles');

  expect(await loadStoredValue(services, PREFERENCES_STORE)).toMatchObject({units: 'imperial', timeFormat: null});
});

it('shows times in the chosen format at once', async () => {
  await renderSettings('pro', {quietHours: true});

  await selectOption('12-hour');

  expect(screen.getByText('11:00 pm')).toBeOnTheScreen();
});

it('shows the dragged Kp without storing it', async () => {
  const services = await renderSettings('pro', {thresholdMode: 'custom', customKp: 4});

  await fireSliderEvent('valueChange', 6);

  expect(screen.getByText('Kp 6.0')).toBeOnTheScreen();
  expect(await loadStoredValue(services)).toMatchObject({customKp: 4});
});

it('stores a custom threshold when the drag ends', async () => {
  const services = await renderSettings('pro');

  await selectOption('Custom');
  await fireSliderEvent('slidingComplete', 6);

  expect(await loadStoredValue(services)).toMatchObject({thresholdMode: 'custom', customKp: 6});
});

describe('quiet hours', () => {
  const ONE_QUIET_HOUR = {quietHours: true, quietStart: '05:00', quietEnd: '06:00'};

  async function addHour(buttonName) {
    await pressButton(buttonName);
    await pressButton('Next hour');
    await pressButton('Done');
  }

  it('rejects a start that equals the end', async () => {
    const services = await renderSettings('pro', ONE_QUIET_HOUR);

    await addHour(/^Quiet from/);

    expect(screen.getByText('Not saved. Choose two different times.')).toBeOnTheScreen();
    expect(await loadStoredValue(services)).toMatchObject(ONE_QUIET_HOUR);
  });

  it('stores both times once they differ again', async () => {
    const services = await renderSettings('pro', ONE_QUIET_HOUR);

    await addHour(/^Quiet from/);
    await addHour(/^Quiet until/);

    expect(await loadStoredValue(services)).toMatchObject({quietStart: '06:00', quietEnd: '07:00'});
  });
});

it.each([/^Threshold/, /^Storm mode/, /^Quiet hours/])('leads a free user from %s to Paywall', async name => {
  await renderSettings('free');

  await pressButton(name);

  expect(screen.getByRole('heading', {name: 'Aurora Alert Pro'})).toBeOnTheScreen();
});

it('restores the custom threshold when a lapsed subscription is renewed', async () => {
  await renderSettings('expired', {thresholdMode: 'custom', customKp: 7});
  expect(screen.getByText(/^Pro has ended/)).toBeOnTheScreen();

  await pressButton(/^Threshold/);
  await pressButton('Continue');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({text: 'Kp 7.0'});
});

it('does not describe the automatic threshold while Custom is selected', async () => {
  await renderSettings('pro', {thresholdMode: 'custom'});

  expect(screen.queryByText(/^Automatic: /)).toBeNull();
});
