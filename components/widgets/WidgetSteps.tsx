import type {ReactNode} from 'react';
import {Platform} from 'react-native';

import {Card} from 'components/content/Card';
import {Column, Row} from 'components/core';
import {CaptionText, SecondaryText} from 'components/text';
import {GAP} from 'theme/layout';

const NUMBER_SIZE = 28;

const IOS_STEPS = [
  'Touch and hold an empty spot on your Home Screen.',
  'Tap Edit, then Add Widget. On iOS 17, tap +.',
  'Search for Aurora Alert, swipe to a widget and size, and tap Add Widget.',
];
const ANDROID_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Tap Widgets and find Aurora Alert.',
  'Drag a widget into place. Stretch it wider for the medium size.',
];

export function WidgetSteps(): ReactNode {
  const steps = Platform.OS === 'ios' ? IOS_STEPS : ANDROID_STEPS;
  return (
    <Card title="How to add a widget">
      {steps.map((step, index) => (
        <Row key={step} gap={GAP} accessible>
          <Column
            background="surface.raised"
            radius={NUMBER_SIZE / 2}
            align="center"
            justify="center"
            style={{width: NUMBER_SIZE, height: NUMBER_SIZE}}>
            <SecondaryText color="accent" weight="bold" isCompact>
              {index + 1}
            </SecondaryText>
          </Column>
          <SecondaryText color="text">{step}</SecondaryText>
        </Row>
      ))}
      {Platform.OS === 'ios' && <CaptionText>Widgets need iOS 17 or later.</CaptionText>}
    </Card>
  );
}
