import {screen} from '@testing-library/react-native';

import {seedFeedCache, seedSolarWindHistory} from 'dev/seedState';
import {createSteadyWind} from 'tests/createSteadyWind';
import {restartServices} from 'tests/createTestServices';
import {fireAccessibilityAction} from 'tests/fireAccessibilityAction';
import {createAppServices, pressButton, renderApp} from 'tests/renderApp';
import {PALETTE} from 'theme/colors';

const STEADY_WIND = createSteadyWind({speed: 612, density: 10.2, bz: -12});

async function renderSubstorm(settings = {}, scenarioChanges = {}) {
  await renderApp(await createAppServices(settings, scenarioChanges), 'substorm');
}

it.each([
  ['0', 'Phase 2 of 5: Growth', /^Onset in about 14\smin$/],
  ['15', 'Phase 3 of 5: Onset', 'It has just started'],
  ['30', 'Phase 4 of 5: Expansion', /^Substorm underway$/],
  ['75', 'Phase 5 of 5: Recovery', 'It is fading'],
])('at minute %s of the storm shows "%s"', async (clockOffsetMinutes, trackLabel, headline) => {
  const services = await createAppServices({clockOffsetMinutes});
  await seedSolarWindHistory(services);

  await renderApp(services, 'substorm');

  expect(screen.getByLabelText(trackLabel)).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: headline})).toBeOnTheScreen();
});

it('opens from the phase link on Now', async () => {
  await renderApp(await createAppServices());

  await pressButton(/Substorm in about/);

  expect(screen.getByRole('heading', {name: 'Substorm Watch'})).toBeOnTheScreen();
});

it('shows Unknown when Bz is missing', async () => {
  await renderSubstorm({}, {failingUrlParts: ['solar-wind', 'rtsw']});

  expect(screen.getByText('Unknown')).toBeOnTheScreen();
  expect(screen.getByText('There is no current reading of the solar wind’s magnetic field.')).toBeOnTheScreen();
});

it('keeps the pressure dial when both magnetometer feeds fail', async () => {
  await renderSubstorm({}, {...STEADY_WIND, failingUrlParts: ['/goes/']});

  expect(screen.getByText('Could not update: magnetometer.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Solar wind pressure: 6\.4 nanopascals\. Raised/)).toBeOnTheScreen();
});

it('downloads the magnetometers in daylight', async () => {
  await renderSubstorm({scenario: 'daylight'});

  expect(screen.getByText('GOES-18 Hp')).toBeOnTheScreen();
});

it('shows a skeleton, not Unknown, while the magnetometers load', async () => {
  const services = await createAppServices({scenario: 'daylight'});
  services.providers.overrides.set('/goes/', () => new Promise(() => undefined));

  await renderApp(services, 'substorm');

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

it('says until when both satellites are on the day side', async () => {
  await renderSubstorm({scenario: 'quiet'});

  expect(
    screen.getByText('Both satellites are on the day side of Earth, so an onset cannot be seen until 23:00.'),
  ).toBeOnTheScreen();
});

it('marks each nightside rise', async () => {
  await renderSubstorm({clockOffsetMinutes: '15'});

  expect(screen.getAllByTestId('hp-rise', {includeHiddenElements: true})).toHaveLength(2);
});

it('names each nightside rise in the accessibility label', async () => {
  await renderSubstorm({clockOffsetMinutes: '15'});

  expect(screen.getByLabelText(/Sudden rise at 20:22\. Sudden rise at 22:52\./)).toBeOnTheScreen();
});

it('lets a screen reader step back through Hp and Bz', async () => {
  await renderSubstorm({}, STEADY_WIND);
  const chart = screen.getByTestId('field-chart');

  await fireAccessibilityAction(chart, 'decrement');

  expect(chart).toHaveAccessibilityValue({text: /^22:35 to 22:40: Hp \d+ nT · Bz −12 nT$/});
});

it('shows the cached pressure in grey when offline', async () => {
  const services = await createAppServices({scenario: 'offline'}, STEADY_WIND);
  await seedFeedCache(services, 48);

  await renderApp(restartServices(services), 'substorm');

  expect(screen.getByText('6.4')).toHaveStyle({color: PALETTE['text.stale']});
});
