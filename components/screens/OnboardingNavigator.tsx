import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import {BackgroundAccessStep} from 'components/onboarding/BackgroundAccessStep';
import {LocationAccessStep} from 'components/onboarding/LocationAccessStep';
import {LocationPickerStep} from 'components/onboarding/LocationPickerStep';
import {NotificationAccessStep} from 'components/onboarding/NotificationAccessStep';
import {WelcomeStep} from 'components/onboarding/WelcomeStep';
import type {OnboardingParamList} from 'routes';
import {NAVIGATION_THEME} from 'theme/navigation';

const Stack = createNativeStackNavigator<OnboardingParamList>();

export function OnboardingNavigator(): ReactNode {
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{headerShown: false, animation: 'fade'}}>
        <Stack.Screen name="welcome" component={WelcomeStep} />
        <Stack.Screen name="locationAccess" component={LocationAccessStep} />
        <Stack.Screen name="locationPicker" component={LocationPickerStep} />
        <Stack.Screen name="backgroundAccess" component={BackgroundAccessStep} />
        <Stack.Screen name="notificationAccess" component={NotificationAccessStep} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
