import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function LocationsScreen(): ReactNode {
  return <Screen title="Locations">{null}</Screen>;
}
