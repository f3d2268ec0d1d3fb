import {act, fireEvent, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {QUIET_ACTIVITY} from 'dev/activity';
import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {createSchedule} from 'domain/planning/schedule';
import {LOCATIONS_STORE} from 'storage/locations';
import {PLANNING_STORE} from 'storage/planning';
import {restartServices} from 'tests/createTestServices';
import {fireAccessibilityAction} from 'tests/fireAccessibilityAction';
import {createKpArchive} from 'tests/history/createKpArchive';
import {createAppServices, flushPendingWork, pressButton, renderApp} from 'tests/renderApp';
import {createSavedLocation} from 'tests/sampleEntries';
import {updateStore} from 'tests/updateStore';

const ARCHIVE = createKpArchive('1935-12-31', {'1932-10-06': 9, '1933-10-10': 3, '1934-10-08': 4, '1935-10-05': 9});

/** Planning uses neither the live activity nor NOAA's grid, which are slow to draw on Now and in the widgets. */
const QUIET_SKY = {...QUIET_ACTIVITY, failingUrlParts: ['ovation']};

/** The clock is at 22:41 on 5 October 2026 in Duluth, unless `scenarioChanges` replace it. */
async function createProServices(scenarioChanges = {}) {
  const services = await createAppServices({subscription: 'pro'}, {...QUIET_SKY, ...scenarioChanges});
  services.loadKpArchive = () => ARCHIVE;
  return services;
}

async function searchDestination(query, regionPattern) {
  await pressButton(/^Destination/);
  await fireEvent.changeText(screen.getByLabelText('Town or city'), query);
  await fireEvent.press(screen.getAllByRole('button', {name: regionPattern})[0]);
  await flushPendingWork();
}

async function decrementKp() {
  await fireAccessibilityAction(screen.getByLabelText('Simulated Kp'), 'decrement');
}

describe('the simulated Kp', () => {
  beforeEach(async () => {
    await renderApp(await createProServices({getKp: () => 3, location: SAMPLE_LOCATIONS.tromso}), 'planning');
  });

  it('starts at the forecast for tonight', () => {
    expect(screen.getByText('NOAA’s forecast for this time.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Overhead'})).toBeOnTheScreen();
  });

  it('changes the verdict with the slider', async () => {
    await decrementKp();

    expect(screen.getByText('at Kp 2.7')).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Visible'})).toBeOnTheScreen();
  });

  it('returns to the forecast on request', async () => {
    await decrementKp();

    await pressButton('Use forecast');

    expect(screen.getByText('at Kp 3.0')).toBeOnTheScreen();
  });

  it('keeps the chosen Kp for a date beyond the forecast', async () => {
    await decrementKp();

    await fireEvent.press(screen.getAllByRole('radio').at(-1));

    expect(screen.getByText('at Kp 2.7')).toBeOnTheScreen();
    expect(screen.getByText(/^No forecast covers this time/)).toBeOnTheScreen();
  });
});

describe('the destination', () => {
  it.each(['Pacific/Auckland', 'America/Anchorage'])(
    'has its own dates and dark hours on a phone in %s',
    async timeZone => {
      const services = await createProServices({startTime: Date.parse('2027-02-08T20:00-06:00')});
      services.clock.timeZone = timeZone;
      await renderApp(services, 'planning');
      await searchDestination('tromso', /Norway/);

      await pressButton(/^Date and time/);
      await pressButton('Next month');
      await pressButton('Done');

      expect(screen.getByRole('button', {name: 'Date and time: 8 Mar, 23:00'})).toBeOnTheScreen();
      expect(screen.getByText('Dark 19:23 to 04:24 local time (9.0 h). New moon.')).toBeOnTheScreen();
    },
  );

  it('can be a saved location', async () => {
    const services = await createProServices();
    await updateStore(services, LOCATIONS_STORE, [createSavedLocation(SAMPLE_LOCATIONS.hobart)]);
    await renderApp(services, 'planning');

    await pressButton(/^Destination/);
    await pressButton(/Hobart/);

    expect(screen.getByRole('button', {name: 'Destination: Hobart, Australia'})).toBeOnTheScreen();
  });

  it('moves to a tap on the map', async () => {
    await renderApp(await createProServices(), 'planning');
    const northOfPin = {x: Dimensions.get('window').width / 2, y: 70, state: State.ACTIVE};

    await act(() => fireGestureHandler(getByGestureTestId('polar-map-tap'), [northOfPin]));
    await flushPendingWork();

    expect(screen.getByRole('button', {name: /^Destination: .*, Canada$/})).toBeOnTheScreen();
  });
});

describe('the odds', () => {
  it('show the share of years that were strong enough', async () => {
    await renderApp(await createProServices(), 'planning');

    expect(screen.getByLabelText('Strong enough to see, from Kp 3.0, 75% of years')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Strong enough for overhead, from Kp .*, 25% of years$/)).toBeOnTheScreen();
  });

  it('say that they count activity only', async () => {
    await renderApp(await createProServices(), 'planning');

    expect(screen.getByText(/^Cloud is not included/)).toBeOnTheScreen();
    expect(screen.getByText(/The peak may fall in daylight/)).toBeOnTheScreen();
  });

  it('follow the length of the stay', async () => {
    await renderApp(await createProServices(), 'planning');

    await pressButton('Remove a night');

    expect(screen.getByText('4 nights from 5 October')).toBeOnTheScreen();
    expect(screen.getByText('Active enough in 2 of 4 years')).toBeOnTheScreen();
  });

  it('say when a threshold is absent', async () => {
    await renderApp(await createProServices(), 'planning');

    await searchDestination('paris', /France/);

    expect(screen.getByLabelText('Strong enough for overhead, not at any Kp here')).toBeOnTheScreen();
  });

  it('offer the first dark night under the midnight sun', async () => {
    await renderApp(await createAppServices({subscription: 'pro', scenario: 'polarSummer'}), 'planning');

    await pressButton('Plan from that night');

    expect(screen.getByText('5 nights from 1 September')).toBeOnTheScreen();
  });
});

describe('the last trip', () => {
  async function purchaseFromPreview(services) {
    await renderApp(services, 'planning');
    await pressButton('Unlock with Pro');
    await pressButton('Continue');
  }

  it('is restored after a restart', async () => {
    const services = await createProServices();
    const {unmount} = await renderApp(services, 'planning');
    await searchDestination('tromso', /Norway/);
    await pressButton('Add a night');
    await unmount();

    await renderApp(restartServices(services), 'planning');

    expect(screen.getByRole('button', {name: 'Destination: Tromsø, Norway'})).toBeOnTheScreen();
    expect(screen.getByText('6 nights from 5 October')).toBeOnTheScreen();
  });

  it('stays editable when it cannot be saved', async () => {
    const services = await createProServices();
    await renderApp(services, 'planning');
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await pressButton('Add a night');

    expect(screen.getByText('6 nights from 5 October')).toBeOnTheScreen();
  });

  it('is the example trip after a purchase from the preview', async () => {
    await purchaseFromPreview(await createAppServices({}, QUIET_SKY));

    expect(screen.queryByRole('button', {name: 'Unlock with Pro'})).toBeNull();
    expect(screen.getByRole('button', {name: 'Destination: Tromsø, Norway'})).toBeOnTheScreen();
    expect(screen.getByText('5 nights from 6 Mar 2027')).toBeOnTheScreen();
  });

  it('of an earlier subscription is not replaced by the example trip', async () => {
    const services = await createAppServices({}, QUIET_SKY);
    const lastTrip = {location: SAMPLE_LOCATIONS.hobart, schedule: createSchedule('2027-06-01')};
    await updateStore(services, PLANNING_STORE, {lastTrip});

    await purchaseFromPreview(services);

    expect(screen.getByRole('button', {name: 'Destination: Hobart, Australia'})).toBeOnTheScreen();
  });
});

describe('the free preview', () => {
  beforeEach(async () => {
    await renderApp(await createAppServices({}, QUIET_SKY), 'planning');
  });

  it('simulates the example trip', async () => {
    await decrementKp();

    expect(screen.getByRole('button', {name: 'Destination: Tromsø, Norway'})).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Visible'})).toBeOnTheScreen();
  });

  it.each([/^Destination/, /^Date and time/, /^Unlock with Pro/])('opens Paywall from the button %s', async name => {
    await pressButton(name);

    expect(screen.getByRole('button', {name: /Restore/})).toBeOnTheScreen();
  });
});
