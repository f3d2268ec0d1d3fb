import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {OnboardingStep} from 'components/onboarding/OnboardingStep';
import {useServices} from 'hooks/useServices';
import {useStore} from 'hooks/useStore';
import {PREFERENCES_STORE} from 'storage/preferences';

export function NotificationAccessStep(): ReactNode {
  const {permission} = useServices().push;
  const {updateValue} = useStore(PREFERENCES_STORE);

  async function handleFinish(): Promise<void> {
    await updateValue(preferences => ({...preferences, hasCompletedOnboarding: true}));
  }

  async function handleAllow(): Promise<void> {
    await permission.requestAccess();
    await handleFinish();
  }

  return (
    <OnboardingStep
      verdict="Overhead"
      title={'Sleep until\nit is worth it'}
      message="Get one alert when the aurora is visible from where you are, and another when it is overhead."
      footnote={{icon: 'cloudy-night-outline', text: 'You are not woken when the sky is overcast.'}}>
      <ActionButton label="Turn on alerts" icon="notifications" onPress={handleAllow} />
      <ActionButton label="Not now" variant="plain" onPress={handleFinish} />
    </OnboardingStep>
  );
}
