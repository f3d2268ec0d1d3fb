import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from 'components/content/Card';
import {ExplanationButton} from 'components/content/ExplanationButton';
import {Column, Row, TouchTarget} from 'components/core';
import {CaptionText} from 'components/text';
import type {Explanation} from 'content/explanation';
import {formatAge} from 'content/format';
import type {Reading} from 'domain/freshness';
import {useConditions} from 'hooks/useConditions';
import type {ForecastSection, RootNavigation} from 'routes';
import {PALETTE} from 'theme/colors';
import {CARD_PADDING, CARD_RADIUS} from 'theme/layout';

/** The age extends into the card's padding, so that it fits beside the longest label on a 320-point screen. */
const AGE_OUTSET = 7;

const styles = StyleSheet.create({inert: {pointerEvents: 'none'}, passThrough: {pointerEvents: 'box-none'}});

interface ReadingCardProps {
  label: string;
  /** What a screen reader says in place of `children`. */
  summary: string;
  explanation: Explanation;
  reading: Reading<unknown> | null;
  isStale: boolean;
  /** The part of Forecast that a tap opens. */
  section: ForecastSection;
  /** Can hold controls of its own, unlike `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of each card on Now: its label, the age of its data and its explanation. */
export function ReadingCard({
  label,
  summary,
  explanation,
  reading,
  isStale,
  section,
  footer,
  children,
}: ReadingCardProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const {time} = useConditions().conditions;
  const age = reading ? formatAge(reading.updatedAt, time) : '';
  const ageLabel = reading ? ` Age: ${age}${isStale ? ', out of date' : ''}.` : '';

  function handlePress(): void {
    navigation.navigate('forecast', {section});
  }

  // The card's own button lies behind its content, because a screen reader cannot reach a button inside a button.
  return (
    <Card
      background={undefined}
      gap={0}
      padding={0}
      paddingHorizontal={CARD_PADDING}
      style={{flexGrow: 1, paddingBottom: 14}}>
      <TouchTarget
        aria-label={`${label}: ${summary}.${ageLabel}`}
        onPress={handlePress}
        style={[StyleSheet.absoluteFill, {backgroundColor: PALETTE.surface, borderRadius: CARD_RADIUS}]}
      />
      <Row justify="space-between" gap={2} style={styles.passThrough}>
        <Column aria-hidden style={[styles.inert, {flexShrink: 1}]}>
          <CaptionText weight="bold">{label}</CaptionText>
        </Column>
        <ExplanationButton explanation={explanation} caption={age} style={{marginRight: -AGE_OUTSET}} />
      </Row>
      <Column aria-hidden gap={2} style={[styles.inert, {marginTop: -10}]}>
        {children}
      </Column>
      {footer !== undefined && <Row style={[styles.passThrough, {marginTop: 4}]}>{footer}</Row>}
    </Card>
  );
}
