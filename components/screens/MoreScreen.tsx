import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function MoreScreen(): ReactNode {
  return <Screen title="More">{null}</Screen>;
}
