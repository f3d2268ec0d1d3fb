import type {ViewProps} from 'react-native';

const STEP_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

/** Returns the props that let a screen reader adjust a control. `onStep` receives 1 or -1. */
export function createStepActionProps(
  onStep: (step: number) => void,
): Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: STEP_ACTIONS,
    onAccessibilityAction: ({nativeEvent}) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
