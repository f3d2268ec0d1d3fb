import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';

// React Query keeps both states in module variables, which outlive a test.
beforeEach(() => {
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  AppState.addEventListener.mockClear();
});
