import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {OnboardingStep} from 'components/onboarding/OnboardingStep';
import type {OnboardingScreenProps} from 'routes';

export function WelcomeStep({navigation}: OnboardingScreenProps<'welcome'>): ReactNode {
  function handleStart(): void {
    navigation.navigate('locationAccess');
  }

  return (
    <OnboardingStep
      verdict="Visible"
      title={'Know when\nto look up'}
      message="Aurora Alert watches the solar wind, the clouds and the dark for your sky, and tells you which way to face."
      footnote={{icon: 'shield-checkmark-outline', text: 'No account, no ads, no tracking'}}>
      <ActionButton label="Get started" onPress={handleStart} />
    </OnboardingStep>
  );
}
