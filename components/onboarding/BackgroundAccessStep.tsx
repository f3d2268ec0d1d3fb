import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {OnboardingStep} from 'components/onboarding/OnboardingStep';
import {useServices} from 'hooks/useServices';
import type {OnboardingScreenProps} from 'routes';

export function BackgroundAccessStep({navigation}: OnboardingScreenProps<'backgroundAccess'>): ReactNode {
  const {backgroundPermission} = useServices().location;

  function handleContinue(): void {
    navigation.navigate('notificationAccess');
  }

  async function handleAllow(): Promise<void> {
    await backgroundPermission.requestAccess();
    handleContinue();
  }

  return (
    <OnboardingStep
      verdict="Visible"
      title={'Alerts that\ntravel with you'}
      message="Allow location all the time, and alerts use where you are even when the app is closed."
      footnote={{icon: 'bookmark-outline', text: 'Without it, alerts use the location where you last opened the app.'}}>
      <ActionButton label="Allow in the background" onPress={handleAllow} />
      <ActionButton label="Keep my last location" variant="plain" onPress={handleContinue} />
    </OnboardingStep>
  );
}
