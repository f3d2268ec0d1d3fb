import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, Row, TouchTarget} from 'components/core';
import {SecondaryText} from 'components/text';
import {useCurrentToast, useShowToast} from 'hooks/useToast';
import {PALETTE} from 'theme/colors';
import {CARD_PADDING, CONTROL_RADIUS, GAP, SCREEN_MARGIN} from 'theme/layout';

/** Draws the current toast. A native modal covers the app's own outlet, so each one mounts another. */
export function ToastOutlet(): ReactNode {
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const insets = useSafeAreaInsets();
  if (toast === null) {
    return null;
  }
  const isError = toast.kind === 'error';

  function handleDismiss(): void {
    showToast(null);
  }

  return (
    <TouchTarget
      role="alert"
      onPress={handleDismiss}
      style={{position: 'absolute', top: insets.top + 8, left: SCREEN_MARGIN, right: SCREEN_MARGIN}}>
      <Row
        background="surface.raised"
        radius={CONTROL_RADIUS}
        padding={CARD_PADDING}
        gap={GAP}
        style={{borderWidth: 1, borderColor: PALETTE.divider}}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color={isError ? 'error' : 'accent'} />
        <SecondaryText color="text">{toast.message}</SecondaryText>
      </Row>
    </TouchTarget>
  );
}
