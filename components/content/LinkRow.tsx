import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {ListRow, type ListRowProps} from 'components/content/ListRow';
import type {RootNavigation, RootParamList} from 'routes';

interface LinkRowProps extends Omit<ListRowProps, 'onPress'> {
  screen: Exclude<keyof RootParamList, 'shot'>;
}

/** A list row that opens a screen without parameters. */
export function LinkRow({screen, ...rowProps}: LinkRowProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  function handlePress(): void {
    navigation.navigate(screen);
  }

  return <ListRow {...rowProps} onPress={handlePress} />;
}
