import {fireEvent} from '@testing-library/react-native';

/** Adjusts `element` as a screen reader does. `actionName` is `increment` or `decrement`. */
export function fireAccessibilityAction(element, actionName) {
  return fireEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
}
