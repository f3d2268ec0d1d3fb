import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function HistoryScreen(): ReactNode {
  return <Screen title="History">{null}</Screen>;
}
