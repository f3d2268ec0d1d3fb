import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function SubstormScreen(): ReactNode {
  return <Screen title="Substorm">{null}</Screen>;
}
