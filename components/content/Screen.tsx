import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RoundButton} from 'components/content/RoundButton';
import {Column, Row} from 'components/core';
import {HeadingText, TitleText} from 'components/text';
import {PALETTE} from 'theme/colors';
import {SCREEN_MARGIN} from 'theme/layout';

interface ScreenProps {
  title: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  headerAccessory?: ReactNode;
  children: ReactNode;
}

/** A header below the status bar, above content that stays clear of the keyboard. */
export function Screen({title, isTab = false, headerAccessory, children}: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const Title = isTab ? TitleText : HeadingText;

  function handleBack(): void {
    navigation.goBack();
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{flex: 1, paddingTop: insets.top, backgroundColor: PALETTE.background}}>
      <Row
        paddingVertical={8}
        style={{minHeight: 60, paddingLeft: isTab ? SCREEN_MARGIN : 4, paddingRight: SCREEN_MARGIN}}>
        {!isTab && <RoundButton icon="chevron-back" label="Back" onPress={handleBack} />}
        <Column flex={1}>
          <Title role="heading">{title}</Title>
        </Column>
        {headerAccessory}
      </Row>
      {children}
    </KeyboardAvoidingView>
  );
}
