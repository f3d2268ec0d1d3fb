import {type ReactNode, useState} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {SecondaryText} from 'components/text';
import {describeAlertOutcome, describeCheck} from 'content/alerts/logs';
import {ALERT_LEVEL_NAMES} from 'content/alerts/notifications';
import type {FakeServices} from 'dev/fakeServices';
import {useBusyAction} from 'hooks/useBusyAction';
import {type CheckResult, runAlertCheck} from 'tasks/alerts/runAlertCheck';

interface RunCheckButtonProps {
  services: FakeServices;
}

function describeResult(result: CheckResult | null): string {
  if (result === null) {
    return 'There is no location to check yet.';
  }
  const {record, events} = result;
  const alerts = events.map(event => `${ALERT_LEVEL_NAMES[event.level]} (${describeAlertOutcome(event).label})`);
  return `Verdict: ${record.verdict ?? 'Unknown'}. ${describeCheck(record)}. ${alerts.join(', ') || 'No new alert'}.`;
}

/** Runs a background check and reports its outcome. */
export function RunCheckButton({services}: RunCheckButtonProps): ReactNode {
  const [outcome, setOutcome] = useState<string | null>(null);
  const [isRunning, handlePress] = useBusyAction(async () => {
    try {
      setOutcome(describeResult(await runAlertCheck(services, 'background')));
    } catch (error) {
      setOutcome(`The check failed. ${String(error)}`);
    }
  });
  return (
    <>
      <ActionButton variant="secondary" label="Run a background check" onPress={handlePress} isBusy={isRunning} />
      {outcome !== null && (
        <SecondaryText role="alert" color="text" align="center">
          {outcome}
        </SecondaryText>
      )}
    </>
  );
}
