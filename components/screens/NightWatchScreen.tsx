import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function NightWatchScreen(): ReactNode {
  return <Screen title="NightWatch">{null}</Screen>;
}
