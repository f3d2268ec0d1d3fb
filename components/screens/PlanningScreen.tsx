import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function PlanningScreen(): ReactNode {
  return <Screen title="Planning">{null}</Screen>;
}
