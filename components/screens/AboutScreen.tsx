import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function AboutScreen(): ReactNode {
  return <Screen title="About">{null}</Screen>;
}
