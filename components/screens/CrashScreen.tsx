import {hide as hideSplashScreen} from 'expo-splash-screen';
import {type ReactNode, useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';

import {MessageView} from 'components/content/MessageView';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactNode {
  useEffect(() => hideSplashScreen(), []);
  return (
    <MessageView
      icon="construct-outline"
      color="error"
      title="Something went wrong"
      message="Your settings, locations and photos are safe."
      action={{label: 'Restart', onPress: resetErrorBoundary}}
    />
  );
}
