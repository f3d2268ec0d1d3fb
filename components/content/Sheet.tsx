import type {ReactNode} from 'react';
import {KeyboardAvoidingView, Pressable, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RoundButton} from 'components/content/RoundButton';
import {ToastOutlet} from 'components/content/ToastOutlet';
import {Column, FullScreenModal, Row} from 'components/core';
import {HeadingText} from 'components/text';
import {applyAlpha} from 'theme/colors';
import {GAP, SCREEN_MARGIN} from 'theme/layout';

const BACKDROP_COLOR = applyAlpha('background', 0.75);
const SHEET_RADIUS = 28;
const SHEET_PADDING = 20;
const MAX_SHEET_WIDTH = 600;

interface SheetProps {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({title, onClose, children}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FullScreenModal onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{flex: 1, backgroundColor: BACKDROP_COLOR}}>
        <Pressable accessible={false} onPress={onClose} style={{flexGrow: 1, minHeight: insets.top + SCREEN_MARGIN}} />
        <Column
          background="surface"
          style={{
            flexShrink: 1,
            alignSelf: 'center',
            width: '100%',
            maxWidth: MAX_SHEET_WIDTH,
            borderTopLeftRadius: SHEET_RADIUS,
            borderTopRightRadius: SHEET_RADIUS,
          }}>
          <Row justify="space-between" style={{paddingTop: GAP, paddingLeft: SHEET_PADDING, paddingRight: 8}}>
            <HeadingText role="heading">{title}</HeadingText>
            <RoundButton icon="close" label="Close" color="text.muted" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={{
              gap: GAP,
              padding: SHEET_PADDING,
              paddingTop: 4,
              paddingBottom: SHEET_PADDING + insets.bottom,
            }}>
            {children}
          </ScrollView>
        </Column>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </FullScreenModal>
  );
}
