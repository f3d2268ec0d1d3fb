import type {ReactNode} from 'react';

import {ListRow} from 'components/content/ListRow';
import {Icon, TouchTarget} from 'components/core';
import type {DataCredit} from 'content/about/credits';
import {useOpenUrl} from 'hooks/useOpenUrl';

interface CreditRowProps {
  credit: DataCredit;
}

export function CreditRow({credit}: CreditRowProps): ReactNode {
  const openUrl = useOpenUrl();

  function handlePress(): void {
    openUrl(credit.url);
  }

  return (
    <TouchTarget role="link" onPress={handlePress}>
      <ListRow
        title={credit.name}
        subtitle={credit.contribution}
        accessory={<Icon name="open-outline" size={18} color="text.link" />}
      />
    </TouchTarget>
  );
}
