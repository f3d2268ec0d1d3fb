import {fireEvent, screen} from '@testing-library/react-native';

import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {LOCATIONS_STORE} from 'storage/locations';
import {createAppServices, flushPendingWork, pressButton, renderApp, selectOption} from 'tests/renderApp';
import {createSavedLocation, createSavedLocations} from 'tests/sampleEntries';
import {rejectStoreWrites, updateStore} from 'tests/updateStore';

const TROMSO = createSavedLocation(SAMPLE_LOCATIONS.tromso);

/** The device is in Edinburgh, where it is not dark yet. It is dark in Tromsø. */
async function renderLocations(savedLocations = [TROMSO], scenarioChanges = {}) {
  const services = await createAppServices({scenario: 'daylight', clockOffsetMinutes: '75'}, scenarioChanges);
  await updateStore(services, LOCATIONS_STORE, savedLocations);
  await renderApp(services, 'locations');
  return services;
}

async function loadLocationNames(services) {
  return (await services.getStore(LOCATIONS_STORE).loadValue()).map(({name}) => name);
}

async function typeNewName(name) {
  await pressButton('Edit');
  await pressButton('Rename Tromsø');
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
}

async function addTromso() {
  await pressButton('Add a location');
  await fireEvent.changeText(screen.getByLabelText('Town or city'), 'tromso');
  await pressButton(/^Tromsø/);
}

async function deleteLocation(name) {
  await pressButton('Edit');
  await pressButton(`Delete ${name}`);
  await pressButton('Delete');
  await pressButton('Done');
}

it('shows the verdict and the cloud cover of each location', async () => {
  await renderLocations([TROMSO], {getKp: () => 2, getCloud: () => 80});

  expect(screen.getByRole('radio', {name: /Edinburgh/})).toHaveTextContent(/Daylight/);
  expect(screen.getByRole('radio', {name: /Tromsø/})).toHaveTextContent(/Visible.*Cloud 80% · overcast/);
});

it('downloads the live grid when it is dark only at an unselected location', async () => {
  const services = await renderLocations();

  expect(services.providers.requestedUrls).toContainEqual(expect.stringContaining('ovation'));
});

it('starts the next cloud request only when the previous one has settled', async () => {
  const services = await createAppServices({scenario: 'daylight'});
  await updateStore(services, LOCATIONS_STORE, createSavedLocations(5));
  let resolveFirstResponse;
  const firstResponse = new Promise(resolve => (resolveFirstResponse = resolve));
  services.providers.overrides.set('latitude=47.3&', () => firstResponse);
  const countRequestedLocations = () =>
    new Set(services.providers.requestedUrls.filter(url => url.includes('longitude=-92.1&'))).size;
  await renderApp(services, 'locations');
  expect(countRequestedLocations()).toBe(1);

  resolveFirstResponse({status: 404, body: ''});
  await flushPendingWork();

  expect(countRequestedLocations()).toBe(5);
});

it('returns to Now with the selected location', async () => {
  await renderLocations();

  await selectOption(/Tromsø/);

  expect(screen.getByText('67.5° geomagnetic')).toBeOnTheScreen();
});

it('labels the watched location', async () => {
  await renderLocations();

  expect(screen.getByRole('radio', {name: /Alerts watch this location/})).toHaveTextContent(/Edinburgh/);
});

it('confirms a change of the watched location', async () => {
  await renderLocations();

  await selectOption(/Tromsø/);

  expect(screen.getByText('Alerts now watch Tromsø.')).toBeOnTheScreen();
});

it('hides the limit below 15 locations', async () => {
  await renderLocations(createSavedLocations(14));

  expect(screen.queryByText(/of 20 saved/)).toBeNull();
});

describe('adding', () => {
  it('keeps the watched location', async () => {
    await renderLocations([]);

    await addTromso();

    expect(screen.getByRole('radio', {name: /Edinburgh/})).toBeChecked();
    expect(screen.getByText('Saved Tromsø. Alerts still watch Edinburgh.')).toBeOnTheScreen();
  });

  it('saves the 20th location', async () => {
    await renderLocations(createSavedLocations(19));

    await addTromso();

    expect(screen.getByText('20 of 20 saved')).toBeOnTheScreen();
  });

  it('refuses a 21st location', async () => {
    await renderLocations(createSavedLocations(20));

    await pressButton('Add a location');

    expect(screen.getByText('You can save up to 20 locations. Delete one to add another.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Town or city')).toBeNull();
  });

  it('offers the device position when no entry follows it', async () => {
    await renderLocations();
    await deleteLocation('Edinburgh');

    await pressButton('Use my location');

    expect(screen.getByRole('radio', {name: /Follows your phone/})).toBeChecked();
  });
});

describe('renaming', () => {
  it.each([
    ['surplus whitespace', '  The\n cabin ', 'The cabin'],
    ['60 emoji', '🌌'.repeat(60), '🌌'.repeat(60)],
  ])('accepts a name with %s', async (_description, name, expectedName) => {
    const services = await renderLocations();

    await typeNewName(name);
    await pressButton('Save');

    expect(await loadLocationNames(services)).toEqual(['Edinburgh', expectedName]);
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(61), 'A name can have up to 60 characters.'],
  ])('rejects "%s"', async (name, expectedMessage) => {
    const services = await renderLocations();

    await typeNewName(name);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await loadLocationNames(services)).toEqual(['Edinburgh', 'Tromsø']);
  });

  it('asks before it discards typed text', async () => {
    await renderLocations();
    await typeNewName('Cabin');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin');
  });

  it('keeps typed text when the write fails', async () => {
    rejectStoreWrites(await renderLocations(), LOCATIONS_STORE);

    await typeNewName('Cabin');
    await pressButton('Save');

    expect(screen.getAllByText(/^Could not save/)).not.toHaveLength(0);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cabin');
  });
});

describe('deleting', () => {
  it('selects the next location after the watched one is deleted', async () => {
    const services = await renderLocations();

    await deleteLocation('Edinburgh');

    expect(await loadLocationNames(services)).toEqual(['Tromsø']);
    expect(screen.getByRole('radio', {name: /Tromsø/})).toBeChecked();
  });

  it('names the location that replaces the watched one', async () => {
    await renderLocations();

    await deleteLocation('Edinburgh');

    expect(screen.getByText('Alerts now watch Tromsø.')).toBeOnTheScreen();
  });

  it('is unavailable for the last location', async () => {
    await renderLocations([]);

    await pressButton('Edit');

    expect(screen.getByRole('button', {name: 'Delete Edinburgh'})).toBeDisabled();
    expect(screen.getByText(/^Alerts need a location to watch/)).toBeOnTheScreen();
  });
});
