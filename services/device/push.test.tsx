import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';

import {createDevicePushGateway} from 'services/device/push';

// The library's entry point needs native modules that Jest lacks, so only its enums are real.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT = {id: 'alert-1', title: 'GO NOW', body: 'Look up.', url: 'aurora-alert://map', isTimeSensitive: true};

function createNotification(data) {
  return {request: {identifier: ALERT.id, content: {data}}};
}

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.setNotificationChannelAsync.mockImplementation(async (_id, channel) => channel);
});

it.each([
  {silent: false, channelId: 'alerts', sound: true, interruptionLevel: 'timeSensitive'},
  {silent: true, channelId: 'quiet-alerts', sound: false, interruptionLevel: 'passive'},
])('shows an alert with silent = $silent on the channel $channelId', async ({silent, channelId, ...content}) => {
  await createDevicePushGateway().schedule(ALERT, silent);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: ALERT.id,
    content: expect.objectContaining(content),
    trigger: {channelId},
  });
});

it('schedules an alert with a date trigger', async () => {
  await createDevicePushGateway().scheduleAt(ALERT, 1000, false);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'date',
    date: 1000,
    channelId: 'alerts',
  });
});

it('shows a silent alert in the foreground without banner or sound', async () => {
  createDevicePushGateway();
  const [{handleNotification}] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(createNotification({silent: true}))).toMatchObject({
    shouldShowBanner: false,
    shouldPlaySound: false,
  });
});

it.each([
  [{granted: true, canAskAgain: true}, 'granted'],
  [{granted: false, canAskAgain: true}, 'undetermined'],
  [{granted: false, canAskAgain: false}, 'denied'],
])('reads the permission %j as %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDevicePushGateway().permission.getStatus()).toBe(expectedStatus);
});

it('counts a blocked channel as a denial on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({granted: true, canAskAgain: true});
  Notifications.setNotificationChannelAsync.mockResolvedValue({importance: Notifications.AndroidImportance.NONE});

  expect(await createDevicePushGateway().permission.getStatus()).toBe(
    Platform.select({android: 'denied', ios: 'granted'}),
  );
});

it('returns the link of the notification that started the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({notification: createNotification({url: ALERT.url})});

  expect(createDevicePushGateway().takeLaunchUrl()).toBe(ALERT.url);
});
