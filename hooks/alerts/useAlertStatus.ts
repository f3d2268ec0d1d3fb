import {useMemo} from 'react';

import {describeBlocker} from 'content/alerts/status';
import {type AlertBlocker, type AlertReadiness, computeAlertReadiness, findAlertBlockers} from 'domain/alerts/blockers';
import {getFreshValue} from 'domain/freshness';
import type {SavedLocation} from 'domain/location';
import {findNextDarkDate, findTonight} from 'domain/night';
import {findDarkInterval} from 'domain/sky';
import {useAlertSettings} from 'hooks/alerts/useAlertSettings';
import {type BlockerAction, useBlockerActions} from 'hooks/alerts/useBlockerActions';
import {useFeedStatus} from 'hooks/feeds/useFeedStatus';
import {useConditions, useConditionsQueries} from 'hooks/useConditions';
import {useFormatter} from 'hooks/useFormatter';
import {type PermissionHandle, usePermission} from 'hooks/usePermission';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {CHECK_STATE_STORE} from 'storage/checkState';
import {type IsoDate, parseTimeOfDay, TIME_OF_DAY_ZONE} from 'utils/timeZone';

interface BlockerNotice {
  blocker: AlertBlocker;
  message: string;
  action: BlockerAction;
}

interface AlertStatus {
  readiness: AlertReadiness;
  notices: BlockerNotice[];
  lastBackgroundCheckAt: number | null;
  notificationPermission: PermissionHandle;
}

interface Darkness {
  hasDarknessTonight: boolean;
  /** Null when tonight has darkness. */
  nextDarkDate: IsoDate | null;
}

function useDarkness(location: SavedLocation, time: number): Darkness {
  return useMemo(() => {
    const tonight = findTonight(location, time, location.timeZone);
    const hasDarknessTonight = findDarkInterval(location, tonight) !== null;
    const nextDarkDate = hasDarknessTonight ? null : findNextDarkDate(location, tonight.date, location.timeZone);
    return {hasDarknessTonight, nextDarkDate};
  }, [location, time]);
}

/** Reports whether an alert for the watched location would reach the user now. */
export function useAlertStatus(): AlertStatus {
  const services = useServices();
  const {location, conditions} = useConditions();
  const {savedSettings, effectiveSettings} = useAlertSettings();
  const {alertState, lastBackgroundCheckAt} = useStore(CHECK_STATE_STORE).value;
  const feedStatus = useFeedStatus(Object.values(useConditionsQueries()));
  const notificationPermission = usePermission(services.push.permission);
  const locationPermission = usePermission(services.location.backgroundPermission);
  const actions = useBlockerActions({notificationPermission, locationPermission, feedStatus});
  const quietEnd = useFormatter(TIME_OF_DAY_ZONE).formatTime(parseTimeOfDay(savedSettings.quietEnd));
  const {time} = conditions;
  const {hasDarknessTonight, nextDarkDate} = useDarkness(location, time);
  const uncheckedSince = lastBackgroundCheckAt ?? location.createdAt;

  const blockers = findAlertBlockers({
    time,
    timeZone: services.clock.getTimeZone(),
    settings: effectiveSettings,
    alertState,
    notificationStatus: notificationPermission.status,
    isOffline: feedStatus.isOffline,
    isDataMissing: conditions.visibility.verdict === null && !feedStatus.isFetchingWithoutFailure,
    hasDarknessTonight,
    visibleKp: conditions.observer.visibleKp,
    cloudTotal: getFreshValue(conditions.cloud)?.cloudTotal ?? null,
    uncheckedSince,
    lacksBackgroundLocation: location.isCurrent && (locationPermission.status ?? 'granted') !== 'granted',
  });
  return {
    readiness: computeAlertReadiness(blockers),
    notices: blockers.map(blocker => ({
      blocker,
      message: describeBlocker(blocker, {time, uncheckedSince, quietEnd, nextDarkDate}),
      action: actions[blocker],
    })),
    lastBackgroundCheckAt,
    notificationPermission,
  };
}
