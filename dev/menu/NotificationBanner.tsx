import {type ReactNode, useEffect, useState} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Card} from 'components/content/Card';
import {ListRow} from 'components/content/ListRow';
import {openLinkInBrowser} from 'dev/browser';
import type {FakePushGateway, RecordedNotification} from 'dev/FakePushGateway';
import {SECOND_MS} from 'utils/duration';

const BANNER_DURATION_MS = 4 * SECOND_MS;
/** Toasts occupy the top of the screen, so the banner sits above the tab bar or a pinned button. */
const BOTTOM_OFFSET = 76;

interface NotificationBannerProps {
  push: FakePushGateway;
}

/** Stands in for the system's notification banner. */
export function NotificationBanner({push}: NotificationBannerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const [notification, setNotification] = useState<RecordedNotification | null>(null);

  useEffect(() => push.deliveryListeners.addListener(setNotification), [push]);
  useEffect(() => {
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (notification === null || notification.silent) {
    return null;
  }
  const {title, body, url} = notification;

  function handlePress(): void {
    setNotification(null);
    push.tapListeners.emitValue(url);
    openLinkInBrowser(url);
  }

  return (
    <Card
      background="surface.raised"
      paddingVertical={0}
      style={{position: 'absolute', bottom: insets.bottom + BOTTOM_OFFSET, left: 8, right: 8}}>
      <ListRow icon="notifications" title={title} titleWeight="bold" subtitle={body} onPress={handlePress} />
    </Card>
  );
}
