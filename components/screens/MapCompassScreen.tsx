import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function MapCompassScreen(): ReactNode {
  return <Screen title="MapCompass">{null}</Screen>;
}
