import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function ShotScreen(): ReactNode {
  return <Screen title="Shot">{null}</Screen>;
}
