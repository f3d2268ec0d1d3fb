import {type PropsWithChildren, type ReactNode, useEffect, useState} from 'react';
import {SafeAreaProvider, useSafeAreaInsets} from 'react-native-safe-area-context';

import {App} from 'App';
import {Column} from 'components/core';
import {openLinkInBrowser} from 'dev/browser';
import {clearDevStorage} from 'dev/devStorage';
import type {FakeServices} from 'dev/fakeServices';
import {DevMenu} from 'dev/menu/DevMenu';
import {NotificationBanner} from 'dev/menu/NotificationBanner';
import {startDevServices} from 'dev/startDevServices';
import {DEEP_LINKS} from 'routes';
import {PALETTE} from 'theme/colors';

const MARKER_STRIP_HEIGHT = 22;

interface DevRootProps {
  initialChanges: Record<string, string>;
  /** False hides the sample marker and notification banners, for screenshots. */
  hasOverlay: boolean;
}

/** A browser has no status bar, so this reserves a strip for the sample marker. */
function BelowStatusBar({children}: PropsWithChildren): ReactNode {
  const hasStatusBar = useSafeAreaInsets().top > 0;
  return (
    <Column flex={1} style={{marginTop: hasStatusBar ? 0 : MARKER_STRIP_HEIGHT}}>
      {children}
    </Column>
  );
}

/** Runs the app on fakes, and starts it again after each change in the developer menu. */
export function DevRoot({initialChanges, hasOverlay}: DevRootProps): ReactNode {
  const [services, setServices] = useState<FakeServices | null>(null);

  useEffect(() => {
    void startDevServices(initialChanges).then(setServices);
  }, [initialChanges]);

  async function handleChange(changes: Record<string, string>): Promise<void> {
    setServices(null);
    setServices(await startDevServices(changes));
  }

  async function handleReset(): Promise<void> {
    setServices(null);
    openLinkInBrowser(DEEP_LINKS.now);
    await clearDevStorage();
    setServices(await startDevServices({}));
  }

  return (
    <SafeAreaProvider style={{backgroundColor: PALETTE.background}}>
      <BelowStatusBar>{services && <App services={services} />}</BelowStatusBar>
      {services && hasOverlay && (
        <>
          <DevMenu services={services} onChange={handleChange} onReset={handleReset} />
          <NotificationBanner push={services.push} />
        </>
      )}
    </SafeAreaProvider>
  );
}
