import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import {MessageView, type MessageViewProps} from 'components/content/MessageView';
import {Screen} from 'components/content/Screen';
import {ScrollContent} from 'components/content/ScrollContent';
import {TextButton} from 'components/content/TextButton';
import type {RootNavigation} from 'routes';

/** The tab when the camera cannot run. Earlier shots stay reachable. */
export function CameraMessage(messageProps: MessageViewProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();

  function handleOpenShots(): void {
    navigation.navigate('shots');
  }

  return (
    <Screen title="Camera" isTab headerAccessory={<TextButton label="Shots" onPress={handleOpenShots} />}>
      <ScrollContent>
        <MessageView color="warning" {...messageProps} />
      </ScrollContent>
    </Screen>
  );
}
