import {focusManager, QueryClientProvider} from '@tanstack/react-query';
import {act, renderHook} from '@testing-library/react-native';

import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {useLocations} from 'hooks/location/useLocations';
import {ConditionsProvider} from 'hooks/useConditions';
import {ServicesContext} from 'hooks/useServices';
import {useWidgetUpdates} from 'hooks/widgets/useWidgetUpdates';
import {createCloudFeed} from 'network/cloud';
import {refreshFeed} from 'network/feed';
import {PREFERENCES_STORE} from 'storage/preferences';
import {saveEntitlement} from 'tasks/entitlement';
import {addLocation} from 'tasks/savedLocations';
import {updateStore} from 'tests/updateStore';
import {createWidgetServices, listTexts} from 'tests/widgetFrames';
import {SECOND_MS} from 'utils/duration';

let services;

function SelectedConditionsProvider({children}) {
  return <ConditionsProvider location={useLocations().selectedLocation}>{children}</ConditionsProvider>;
}

function Providers({children}) {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <SelectedConditionsProvider>{children}</SelectedConditionsProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Advances in steps, because React runs the effects of a change only when `act` ends. */
async function waitForDebounce() {
  for (let stepIndex = 0; stepIndex < 4; stepIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(SECOND_MS));
  }
}

function selectImperialUnits() {
  return updateStore(services, PREFERENCES_STORE, {units: 'imperial'});
}

beforeEach(async () => {
  services = await createWidgetServices({scenario: 'daylight'});
  jest.useFakeTimers();
  focusManager.setFocused(true);
  await renderHook(useWidgetUpdates, {wrapper: Providers});
  await waitForDebounce();
});

afterEach(() => {
  jest.useRealTimers();
});

it('updates the widgets after a foreground refresh', async () => {
  services.devState.updateScenario({getCloud: () => 97});

  await act(() => refreshFeed(services, {...createCloudFeed(SAMPLE_LOCATIONS.edinburgh), refreshIntervalMs: 0}));
  await waitForDebounce();

  expect(listTexts(services.widgets.getFrame('CloudCover'))).toContain('97%');
});

it('updates the widgets after a change of location', async () => {
  await act(() => addLocation(services, SAMPLE_LOCATIONS.hobart));
  await waitForDebounce();

  expect(services.widgets.getFrame('AuroraOval').accessibilityLabel).toContain('south pole');
});

it('locks the widgets after Pro is revoked', async () => {
  await act(() => saveEntitlement(services, {pro: false, expiresAt: null}));
  await waitForDebounce();

  expect(services.widgets.getFrame('AuroraOval').state).toBe('locked');
});

it('updates the widgets after a change of units', async () => {
  await act(selectImperialUnits);
  await waitForDebounce();

  expect(listTexts(services.widgets.getFrame('LiveConditions'))).toContain('Wind, mi/s');
});

it('does not wait for the debounce when the app moves to the background', async () => {
  await act(selectImperialUnits);

  await act(() => focusManager.setFocused(false));

  expect(listTexts(services.widgets.getFrame('LiveConditions'))).toContain('Wind, mi/s');
});
