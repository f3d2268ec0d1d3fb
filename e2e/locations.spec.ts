import {SAMPLE_LOCATIONS} from 'dev/scenarios';
import {MAX_SAVED_LOCATION_COUNT} from 'domain/location';
import {expect, test} from 'e2e/fixtures';
import {seedStores} from 'e2e/seedStores';
import {createSavedLocation, createSavedLocations} from 'tests/sampleEntries';

const {duluth, edinburgh, hobart} = SAMPLE_LOCATIONS;
const LOCATIONS = [
  createSavedLocation(duluth, {name: 'Thompson', region: 'Manitoba, Canada', lat: 55.74, lon: -97.86}),
  createSavedLocation(duluth, {
    name: 'The gravel pull-off past the second bridge on Gunflint Trail',
    lat: 48.05,
    lon: -90.5,
    distantTown: {name: 'Grand Marais', distanceKm: 36},
  }),
  createSavedLocation(edinburgh),
  createSavedLocation(hobart),
];

test('Locations: compare, rename and delete @layout', async ({app, page}) => {
  await seedStores(page, {locations: LOCATIONS});
  await app.openPath('/locations');
  await expect(page.getByRole('radio', {name: /Hobart.*Cloud \d+%/})).toBeVisible();
  await app.saveScreenshot('locations');
  await app.pressButton('Edit');
  await app.saveScreenshot('locations-edit');

  await app.pressButton('Rename Thompson');
  await page.getByRole('textbox', {name: 'Name'}).fill('A very long name '.repeat(4));
  await expect(page.getByText('A name can have up to 60 characters.')).toBeVisible();
  await app.saveScreenshot('locations-rename');
  await app.pressButton('Close');
  await app.saveScreenshot('locations-discard');
  await app.pressButton('Discard');

  await app.pressButton('Delete Duluth');
  await app.saveScreenshot('locations-delete');
});

test('Locations: denied location access', async ({app, page}) => {
  await seedStores(page, {locations: LOCATIONS.slice(0, 1)});
  await app.openPath('/locations', {locationPermission: 'denied'});
  await app.pressButton('Edit');
  await app.pressButton('Delete Duluth');
  await app.pressButton('Delete', {exact: true});
  await app.pressButton('Use my location');
  await expect(page.getByText('Location access is off.')).toBeVisible();
  await app.saveScreenshot('locations-denied');
});

test('Locations: offline', async ({app, page}) => {
  await seedStores(page, {locations: LOCATIONS});
  await app.openPath('/locations', {scenario: 'offline'});
  await expect(page.getByRole('radio', {name: /Thompson.*Unknown/})).toBeVisible();
  await app.saveScreenshot('locations-offline');
});

test('Locations: add one @layout', async ({app, page}) => {
  await app.openPath('/locations');
  await app.pressButton('Add a location');
  await page.getByRole('textbox', {name: 'Town or city'}).fill('Fairb');
  await app.saveScreenshot('locations-add');
  await page
    .getByRole('button', {name: /^Fairbanks/})
    .first()
    .click();
  await expect(page.getByRole('radio', {name: /Fairbanks/})).not.toBeChecked();
  await app.saveScreenshot('locations-added');
});

test('Locations: a full list', async ({app, page}) => {
  await seedStores(page, {locations: createSavedLocations(MAX_SAVED_LOCATION_COUNT)});
  await app.openPath('/add-location');
  await expect(page.getByText('Your list is full')).toBeVisible();
  await app.saveScreenshot('locations-full');
});
