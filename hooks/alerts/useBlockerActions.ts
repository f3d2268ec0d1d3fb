import {useNavigation} from '@react-navigation/native';

import type {AlertBlocker} from 'domain/alerts/blockers';
import {useAlertSettings} from 'hooks/alerts/useAlertSettings';
import type {FeedStatus} from 'hooks/feeds/useFeedStatus';
import {useOpenSettingsAction} from 'hooks/useOpenSettingsAction';
import type {PermissionHandle} from 'hooks/usePermission';
import {useServices} from 'hooks/useServices';
import type {RootNavigation} from 'routes';

export interface BlockerAction {
  label: string;
  onPress: () => unknown;
}

interface BlockerActionDependencies {
  notificationPermission: PermissionHandle;
  /** The background location permission. */
  locationPermission: PermissionHandle;
  feedStatus: FeedStatus;
}

/** Returns the action that resolves each blocker. */
export function useBlockerActions({
  notificationPermission,
  locationPermission,
  feedStatus,
}: BlockerActionDependencies): Record<AlertBlocker, BlockerAction> {
  const navigation = useNavigation<RootNavigation>();
  const {openBatterySettings} = useServices().system;
  const {updateSettings} = useAlertSettings();
  const openSettingsAction = useOpenSettingsAction();
  const retryAction = {label: 'Retry', onPress: feedStatus.refreshFeeds};
  const changeLocationAction = {label: 'Locations', onPress: () => navigation.navigate('locations')};

  return {
    notificationsNotAsked: {label: 'Allow', onPress: notificationPermission.requestAccess},
    notificationsDenied: openSettingsAction,
    levelsOff: {label: 'Turn on', onPress: () => updateSettings({visibleNow: true, goNow: true})},
    offline: retryAction,
    noData: retryAction,
    noDarkness: changeLocationAction,
    outOfRange: changeLocationAction,
    allowanceUsed: {label: 'See Pro', onPress: () => navigation.navigate('paywall')},
    overcast: changeLocationAction,
    quietHours: {label: 'Turn off', onPress: () => updateSettings({quietHours: false})},
    // Some Android builds have no battery optimization list. The app's own page has the same setting.
    checksOverdue: openBatterySettings
      ? {label: 'Battery settings', onPress: () => openBatterySettings().catch(openSettingsAction.onPress)}
      : {label: 'Use Night Watch', onPress: () => navigation.navigate('nightWatch')},
    noBackgroundLocation:
      locationPermission.status === 'undetermined'
        ? {label: 'Follow me', onPress: locationPermission.requestAccess}
        : openSettingsAction,
  };
}
