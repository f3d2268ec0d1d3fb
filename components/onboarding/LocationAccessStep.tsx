import type {ReactNode} from 'react';

import {ActionButton} from 'components/content/ActionButton';
import {OnboardingStep} from 'components/onboarding/OnboardingStep';
import {useLocateDevice} from 'hooks/location/useLocateDevice';
import type {OnboardingScreenProps} from 'routes';

export function LocationAccessStep({navigation}: OnboardingScreenProps<'locationAccess'>): ReactNode {
  const {isLocating, locateDevice} = useLocateDevice();

  async function handleAllow(): Promise<void> {
    const result = await locateDevice();
    if (result === 'located') {
      navigation.navigate('backgroundAccess');
    } else if (result !== 'unsaved') {
      navigation.navigate('locationPicker', {reason: result});
    }
  }

  function handleSkip(): void {
    navigation.navigate('locationPicker', {reason: 'chosen'});
  }

  return (
    <OnboardingStep
      verdict="Possible"
      title={'Where is\nyour sky?'}
      message="The same storm can be overhead in one town and out of sight in the next, so the answer depends on where you are."
      footnote={{
        icon: 'lock-closed-outline',
        text: 'Your exact position stays on your phone. The cloud forecast gets only a rough area.',
      }}>
      <ActionButton label="Use my location" icon="navigate" onPress={handleAllow} isBusy={isLocating} />
      <ActionButton label="Choose a location instead" variant="plain" onPress={handleSkip} isDisabled={isLocating} />
    </OnboardingStep>
  );
}
