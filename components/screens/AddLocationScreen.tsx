import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function AddLocationScreen(): ReactNode {
  return <Screen title="AddLocation">{null}</Screen>;
}
