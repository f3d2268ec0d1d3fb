import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {Icon, Row, TouchTarget} from 'components/core';
import {BodyText} from 'components/text';
import {composeAdvice} from 'content/advice';
import type {Conditions} from 'domain/conditions';
import {isVerdictAtLeast} from 'domain/verdict';
import {useFormatter} from 'hooks/useFormatter';
import type {RootNavigation} from 'routes';
import {GAP} from 'theme/layout';

interface VerdictAdviceProps {
  conditions: Conditions;
  timeZone: string;
  isStale: boolean;
}

/** The sentence under the verdict. It opens the compass when there is something to look at. */
export function VerdictAdvice({conditions, timeZone, isStale}: VerdictAdviceProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter(timeZone);
  const advice = (
    <BodyText color={isStale ? 'text.muted' : 'text'}>{composeAdvice(conditions, timeZone, formatter)}</BodyText>
  );
  if (!isVerdictAtLeast(conditions.visibility.verdict, 'Possible')) {
    return advice;
  }

  function handlePress(): void {
    navigation.navigate('tabs', {screen: 'map', params: {view: 'compass'}});
  }

  return (
    <TouchTarget
      accessibilityHint="Opens the compass"
      onPress={handlePress}
      style={{marginVertical: -10, paddingVertical: 10}}>
      <Row justify="space-between" gap={GAP}>
        {advice}
        <Icon name="compass-outline" size={22} color="text.muted" />
      </Row>
    </TouchTarget>
  );
}
