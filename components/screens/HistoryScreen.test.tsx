import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {refreshFeed} from 'network/feed';
import {createStormEventsFeed} from 'network/stormEvents';
import {restartServices} from 'tests/createTestServices';
import {fireAccessibilityAction} from 'tests/fireAccessibilityAction';
import {createKpArchive} from 'tests/history/createKpArchive';
import {createAppServices, flushPendingWork, pressButton, renderApp} from 'tests/renderApp';
import {HOUR_MS} from 'utils/duration';

const ARCHIVE = createKpArchive('1932-12-31', {'1932-01-20': 9, '1932-03-05': 3, '1932-03-06': 2.67});
const STORM = {
  gstID: '2026-10-02T18:00:00-GST-001',
  startTime: '2026-10-02T18:00Z',
  allKpIndex: [{kpIndex: 7, observedTime: '2026-10-03T00:00Z'}],
  link: 'https://example.org/storm',
  linkedEvents: [{activityID: '2026-09-30T05:00:00-CME-001'}],
};

function setDonkiResponse(services, status, storms = [STORM]) {
  services.providers.overrides.set('DONKI', () => ({status, body: JSON.stringify(storms)}));
}

/** The clock is at 6 October 2026 UTC, a storm day, and the location is Duluth. */
async function createHistoryServices(donkiStatus = 200, storms?) {
  const services = await createAppServices();
  services.loadKpArchive = () => ARCHIVE;
  setDonkiResponse(services, donkiStatus, storms);
  return services;
}

async function renderJanuary1932() {
  const services = await createHistoryServices();
  await renderApp(services, 'history');
  await pressButton('Show the storm of 20 January 1932');
  return services;
}

it('labels the sample series', async () => {
  await renderApp(await createAppServices(), 'history');

  expect(screen.getByText(/^Sample data/)).toBeOnTheScreen();
});

it('shows the downloaded days', async () => {
  await renderApp(await createHistoryServices(), 'history');

  expect(screen.getByText('Peak Kp 5.0 on 6 October')).toBeOnTheScreen();
});

it('reports the gap between the archive and the downloaded days', async () => {
  await renderApp(await createHistoryServices(), 'history');

  expect(screen.getByText('No data for 249 days of this year.')).toBeOnTheScreen();
});

it('says on how many days the Kp of the selected location was reached', async () => {
  await renderJanuary1932();

  expect(screen.getByText('Duluth needs Kp 3.0, reached on 2 days.')).toBeOnTheScreen();
});

it('lists storm days from the archive before 2010', async () => {
  await renderJanuary1932();

  expect(screen.getByText('20 Jan, peak Kp 9.0')).toBeOnTheScreen();
});

it('requests no storm reports before 2010', async () => {
  const services = await renderJanuary1932();

  expect(services.providers.requestedUrls).not.toContainEqual(expect.stringContaining('startDate=1932'));
});

it('has no month before January 1932', async () => {
  await renderJanuary1932();

  expect(screen.getByRole('button', {name: 'Previous month'})).toBeDisabled();
});

it('selects the month under a tap on the calendar', async () => {
  await renderJanuary1932();

  await act(() => fireGestureHandler(getByGestureTestId('year-calendar-tap'), [{x: 100, y: 43, state: State.ACTIVE}]));
  await flushPendingWork();

  expect(screen.getByRole('heading', {name: 'March 1932'})).toBeOnTheScreen();
});

it('lets a screen reader step through the months of the calendar', async () => {
  await renderJanuary1932();

  await fireAccessibilityAction(screen.getByLabelText('Calendar of 1932'), 'increment');

  expect(screen.getByLabelText('Calendar of 1932')).toHaveAccessibilityValue({text: 'February, 0 storm days'});
});

describe('the storm timeline', () => {
  it('opens the report of a storm', async () => {
    const services = await createHistoryServices();
    await renderApp(services, 'history');

    await fireEvent.press(screen.getByRole('link', {name: /Lasted 6 hours, driven by a solar eruption/}));

    expect(services.system.openedUrls).toEqual([STORM.link]);
  });

  it('does not open a link that is not https', async () => {
    const services = await createHistoryServices(200, [{...STORM, link: 'http://example.org/storm'}]);
    await renderApp(services, 'history');

    await fireEvent.press(screen.getByText('2 Oct, peak Kp 7.0'));

    expect(services.system.openedUrls).toEqual([]);
  });

  it('shows the stored storms after a restart when DONKI answers 429', async () => {
    const services = await createHistoryServices();
    await refreshFeed(services, createStormEventsFeed({startDate: '2026-10-01', endDate: '2026-10-15'}, '2026-10-06'));
    await services.feedCache.saveQueries();
    services.clock.advanceTime(HOUR_MS);
    setDonkiResponse(services, 429);

    await renderApp(restartServices(services), 'history');

    expect(screen.getByText('2 Oct, peak Kp 7.0')).toBeOnTheScreen();
    expect(screen.getByText('Could not update. Last updated 22:41.')).toBeOnTheScreen();
  });

  it('lists the storm days of the archive when DONKI fails without a cache', async () => {
    await renderApp(await createHistoryServices(503), 'history');

    expect(screen.getByText(/^NASA is not answering/)).toBeOnTheScreen();
    expect(screen.getByText('6 Oct, peak Kp 5.0')).toBeOnTheScreen();
  });

  it('loads the reports on Retry', async () => {
    const services = await createHistoryServices(429);
    await renderApp(services, 'history');
    setDonkiResponse(services, 200);

    await pressButton('Retry');

    expect(screen.getByText('2 Oct, peak Kp 7.0')).toBeOnTheScreen();
  });
});
