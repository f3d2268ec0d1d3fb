import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';

import {ProgressRing} from 'components/camera/ProgressRing';
import {Column, TouchTarget} from 'components/core';
import {SecondaryText} from 'components/text';
import type {CaptureProgress} from 'tasks/camera/captureControl';
import {PALETTE} from 'theme/colors';

const BUTTON_SIZE = 76;
const BUTTON_STYLE = {
  width: BUTTON_SIZE,
  height: BUTTON_SIZE,
  alignItems: 'center',
  borderRadius: BUTTON_SIZE / 2,
} as const;

interface ShutterButtonProps {
  progress: CaptureProgress | null;
  isDisabled: boolean;
  onCapture: () => unknown;
  onCancel: () => void;
}

/** Starts a capture. During one, it shows the progress and cancels it. */
export function ShutterButton({progress, isDisabled, onCapture, onCancel}: ShutterButtonProps): ReactNode {
  if (progress === null) {
    return (
      <TouchTarget
        aria-label="Take photo"
        disabled={isDisabled}
        onPress={onCapture}
        style={[BUTTON_STYLE, {borderWidth: 3, borderColor: PALETTE.text}]}>
        <Column
          background="text"
          radius={BUTTON_SIZE / 2}
          style={{width: BUTTON_SIZE - 14, height: BUTTON_SIZE - 14}}
        />
      </TouchTarget>
    );
  }
  const {phase, completedCount, totalCount} = progress;
  if (phase === 'saving') {
    return (
      <Column justify="center" style={BUTTON_STYLE}>
        <ProgressRing size={BUTTON_SIZE} completedCount={1} totalCount={1} color="accent" />
        <ActivityIndicator color={PALETTE.accent} />
      </Column>
    );
  }
  return (
    <TouchTarget onPress={onCancel} style={BUTTON_STYLE}>
      <ProgressRing
        key={phase}
        size={BUTTON_SIZE}
        completedCount={completedCount}
        totalCount={totalCount}
        color={phase === 'timer' ? 'warning' : 'accent'}
      />
      <SecondaryText color="text" weight="bold" isCompact>
        Cancel
      </SecondaryText>
    </TouchTarget>
  );
}
