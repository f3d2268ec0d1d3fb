import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function ShotsScreen(): ReactNode {
  return <Screen title="Shots">{null}</Screen>;
}
