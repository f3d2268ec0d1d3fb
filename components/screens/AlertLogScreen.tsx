import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function AlertLogScreen(): ReactNode {
  return <Screen title="AlertLog">{null}</Screen>;
}
