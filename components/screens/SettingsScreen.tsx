import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function SettingsScreen(): ReactNode {
  return <Screen title="Settings">{null}</Screen>;
}
