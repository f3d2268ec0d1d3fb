import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationPriority,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  type NotificationContentInput,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import {Platform} from 'react-native';

import {createExpoPermission} from 'services/device/permission';
import type {AlertNotification, PushGateway} from 'services/push';

const AUDIBLE_CHANNEL = {id: 'alerts', name: 'Aurora alerts', importance: AndroidImportance.HIGH};
const SILENT_CHANNEL = {id: 'quiet-alerts', name: 'Alerts during quiet hours', importance: AndroidImportance.LOW};

/** Creates the channel on Android if it is missing. Resolves to false when the user has turned it off. */
async function ensureChannel({id, name, importance}: typeof AUDIBLE_CHANNEL): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return true;
  }
  const channel = await setNotificationChannelAsync(id, {name, importance, enableVibrate: id === AUDIBLE_CHANNEL.id});
  return channel?.importance !== AndroidImportance.NONE;
}

/** Android would use a high-importance channel in place of a missing one, and drop a blocked one's alert unreported. */
async function requireChannelId(silent: boolean): Promise<string> {
  const channel = silent ? SILENT_CHANNEL : AUDIBLE_CHANNEL;
  if (!(await ensureChannel(channel))) {
    throw new Error(`notification channel ${channel.id} is blocked`);
  }
  return channel.id;
}

function createContent(
  {title, body, url, isTimeSensitive}: AlertNotification,
  silent: boolean,
): NotificationContentInput {
  const audibleLevel = isTimeSensitive ? 'timeSensitive' : 'active';
  return {
    title,
    body,
    data: {url, silent},
    sound: !silent,
    interruptionLevel: silent ? 'passive' : audibleLevel,
    priority: silent ? AndroidNotificationPriority.LOW : AndroidNotificationPriority.HIGH,
  };
}

/** Clears the response, so that a later mount of the navigator does not open its screen again. */
function consumeResponse(response: NotificationResponse | null): string | null {
  clearLastNotificationResponse();
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

/** Android shows its prompt only once a channel exists. A blocked audible channel counts as a denial. */
async function callWithChannels(
  callSystem: typeof getPermissionsAsync,
): Promise<{granted: boolean; canAskAgain: boolean}> {
  const [isAudibleChannelOn] = await Promise.all([AUDIBLE_CHANNEL, SILENT_CHANNEL].map(ensureChannel));
  return isAudibleChannelOn ? callSystem() : {granted: false, canAskAgain: false};
}

export function createDevicePushGateway(): PushGateway {
  setNotificationHandler({
    handleNotification: notification => {
      const isAudible = notification.request.content.data?.silent !== true;
      return Promise.resolve({
        shouldShowBanner: isAudible,
        shouldPlaySound: isAudible,
        shouldShowList: true,
        shouldSetBadge: false,
      });
    },
  });

  return {
    permission: createExpoPermission(
      () => callWithChannels(getPermissionsAsync),
      () => callWithChannels(requestPermissionsAsync),
    ),
    async schedule(alert, silent) {
      const trigger = {channelId: await requireChannelId(silent)};
      await scheduleNotificationAsync({identifier: alert.id, content: createContent(alert, silent), trigger});
    },
    async scheduleAt(alert, time, silent) {
      const trigger = {type: SchedulableTriggerInputTypes.DATE, date: time, channelId: await requireChannelId(silent)};
      await scheduleNotificationAsync({identifier: alert.id, content: createContent(alert, silent), trigger});
    },
    cancelAlert: cancelScheduledNotificationAsync,
    async getPresentedIds() {
      return (await getPresentedNotificationsAsync()).map(notification => notification.request.identifier);
    },
    takeLaunchUrl: () => consumeResponse(getLastNotificationResponse()),
    subscribeToTaps(listener) {
      const subscription = addNotificationResponseReceivedListener(response => {
        const url = consumeResponse(response);
        if (url !== null) {
          listener(url);
        }
      });
      return () => subscription.remove();
    },
  };
}
