import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function CheckHistoryScreen(): ReactNode {
  return <Screen title="CheckHistory">{null}</Screen>;
}
