import type {ReactNode} from 'react';
import type {StyleProp, TextStyle} from 'react-native';

import {TouchTarget} from 'components/core';
import {CaptionText} from 'components/text';
import {useOpenUrl} from 'hooks/useOpenUrl';
import {MIN_TOUCH_SIZE} from 'theme/layout';
import {TEXT_VARIANTS} from 'theme/typography';

/** The touch target extends beyond the line of text without adding height. */
const TOUCH_OUTSET = (MIN_TOUCH_SIZE - TEXT_VARIANTS.caption.lineHeight) / 2;

interface OpenMeteoLinkProps {
  textStyle?: StyleProp<TextStyle>;
}

/** Open-Meteo's terms require this link beside every display of cloud data. */
export function OpenMeteoLink({textStyle}: OpenMeteoLinkProps): ReactNode {
  const openUrl = useOpenUrl();

  function handlePress(): void {
    openUrl('https://open-meteo.com/');
  }

  return (
    <TouchTarget
      role="link"
      aria-label="Weather data by Open-Meteo.com"
      onPress={handlePress}
      style={{paddingVertical: TOUCH_OUTSET, marginVertical: -TOUCH_OUTSET}}>
      <CaptionText color="text.link" style={textStyle}>
        Open-Meteo.com
      </CaptionText>
    </TouchTarget>
  );
}
