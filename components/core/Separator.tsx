import type {ReactNode} from 'react';

import {Column} from 'components/core/Box';

export function Separator(): ReactNode {
  return <Column background="divider" style={{height: 1}} />;
}
