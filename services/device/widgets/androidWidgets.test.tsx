/** Runs the library's JavaScript, and mocks only its native module. */
import {AppRegistry} from 'react-native';
import {registerWidgetTaskHandler} from 'react-native-android-widget';
import {AndroidWidget} from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import {MemoryStorage} from 'dev/fakes/MemoryStorage';
import {DEEP_LINKS} from 'routes';
import {androidWidgets, handleWidgetTask} from 'services/device/widgets/androidWidgets';
import {restartServices} from 'tests/createTestServices';
import {createWidgetServices} from 'tests/widgetFrames';
import {DAY_MS, MINUTE_MS} from 'utils/duration';
import {getMessagePayload} from 'widgets/buildPayload';

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {drawWidgetById: jest.fn(), getWidgetInfo: jest.fn(), requestPinWidget: jest.fn()},
}));

const SMALL_WIDGET = {widgetName: 'LiveConditions', widgetId: 7, width: 160, height: 190};
const MEDIUM_WIDGET = {widgetName: 'CloudCover', widgetId: 8, width: 340, height: 190};

function setHomeScreenWidgets(widgets) {
  AndroidWidget.getWidgetInfo.mockImplementation(async name => widgets.filter(({widgetName}) => widgetName === name));
}

/** Runs the headless task in a new process, as Android does. */
async function runHeadlessTask(services, taskData) {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => undefined);
  registerWidgetTaskHandler(task => handleWidgetTask(restartServices(services), task));
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({...SMALL_WIDGET, widgetAction: 'WIDGET_UPDATE', ...taskData});
}

function getDrawnProps() {
  return AndroidWidget.drawWidgetById.mock.lastCall[0].light.props;
}

beforeEach(() => {
  AndroidWidget.drawWidgetById.mockClear();
});

describe('the task handler', () => {
  let services;

  beforeEach(async () => {
    services = await createWidgetServices({scenario: 'quiet'});
  });

  it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])('draws the stored cache on %s', async widgetAction => {
    await runHeadlessTask(services, {widgetAction});

    expect(getDrawnProps().svgString).toContain('>Kp 1.7</text>');
  });

  it('makes the widget a labelled link to its screen', async () => {
    await runHeadlessTask(services);

    expect(getDrawnProps()).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: {uri: DEEP_LINKS.now},
      accessibilityLabel: expect.stringContaining('Aurora: None.'),
    });
  });

  it.each([
    [249, 'viewBox="0 0 170 170"'],
    [250, 'viewBox="0 0 364 170"'],
  ])('draws a widget of %d dp with %s', async (width, expectedViewBox) => {
    await runHeadlessTask(services, {width});

    expect(getDrawnProps().svgString).toContain(expectedViewBox);
  });

  it('draws the stale state at the next update period', async () => {
    services.clock.advanceTime(30 * MINUTE_MS);

    await runHeadlessTask(services);

    expect(getDrawnProps().svgString).toContain('Updated 5 Nov, 22:07');
  });

  it('links to Paywall after Pro expires', async () => {
    services.clock.advanceTime(31 * DAY_MS);

    await runHeadlessTask(services);

    expect(getDrawnProps().clickActionData).toEqual({uri: DEEP_LINKS.paywall});
  });

  it('draws "No data yet" before the app has ever run', async () => {
    await runHeadlessTask({...services, storage: new MemoryStorage()}, {widgetAction: 'WIDGET_ADDED'});

    expect(getDrawnProps().svgString).toContain('No data yet');
  });

  it('draws "No data yet" when storage is unreadable', async () => {
    jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('database is locked'));

    await runHeadlessTask(services);

    expect(getDrawnProps().svgString).toContain('No data yet');
  });

  it.each([{widgetAction: 'WIDGET_DELETED'}, {widgetName: 'Unknown'}])('draws nothing for %j', async taskData => {
    await runHeadlessTask(services, taskData);

    expect(AndroidWidget.drawWidgetById).not.toHaveBeenCalled();
  });
});

describe('the service', () => {
  it('has drawn every widget on the home screen when publishPayload resolves', async () => {
    setHomeScreenWidgets([SMALL_WIDGET, MEDIUM_WIDGET]);

    await androidWidgets.publishPayload(getMessagePayload('locked'), 0);

    expect(AndroidWidget.drawWidgetById.mock.calls.map(call => call.slice(1))).toEqual([
      ['LiveConditions', 7],
      ['CloudCover', 8],
    ]);
  });

  it('needs a payload when the home screen has a widget', async () => {
    setHomeScreenWidgets([MEDIUM_WIDGET]);

    expect(await androidWidgets.needsPayload()).toBe(true);
  });

  it('needs no payload when the home screen has no widget', async () => {
    setHomeScreenWidgets([]);

    expect(await androidWidgets.needsPayload()).toBe(false);
  });

  it('asks the launcher to pin a widget by its receiver name', async () => {
    await androidWidgets.requestPin('KpForecast');

    expect(AndroidWidget.requestPinWidget).toHaveBeenCalledWith('KpForecast');
  });
});
