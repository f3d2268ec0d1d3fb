import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function ForecastScreen(): ReactNode {
  return <Screen title="Forecast">{null}</Screen>;
}
