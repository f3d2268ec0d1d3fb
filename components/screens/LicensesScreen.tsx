import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function LicensesScreen(): ReactNode {
  return <Screen title="Licenses">{null}</Screen>;
}
