import type {ReactNode} from 'react';

import {Screen} from 'components/content/Screen';

export function CameraScreen(): ReactNode {
  return <Screen title="Camera">{null}</Screen>;
}
