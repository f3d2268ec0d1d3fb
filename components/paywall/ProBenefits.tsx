import type {ReactNode} from 'react';

import {Column, Icon, type IconName, Row} from 'components/core';
import {BodyText, SecondaryText} from 'components/text';
import {GAP} from 'theme/layout';

const BENEFITS: {icon: IconName; title: string; detail: string}[] = [
  {icon: 'notifications-outline', title: 'Every rise, all night', detail: 'Your own threshold and quiet hours'},
  {icon: 'flash-outline', title: 'Storm mode', detail: 'Faster checks while activity builds'},
  {icon: 'earth-outline', title: 'The oval 72 hours ahead', detail: 'And trip planning for any location'},
  {icon: 'grid-outline', title: 'Four home-screen widgets', detail: 'Oval, Kp, cloud and live conditions'},
];

export function ProBenefits(): ReactNode {
  return (
    <Column gap={GAP} style={{paddingBottom: 10}}>
      {BENEFITS.map(({icon, title, detail}) => (
        <Row key={title} accessible gap={GAP}>
          <Column background="surface.raised" radius={22} padding={11}>
            <Icon name={icon} color="accent" />
          </Column>
          <Column flex={1}>
            <BodyText weight="bold">{title}</BodyText>
            <SecondaryText>{detail}</SecondaryText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
