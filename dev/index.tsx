import {registerRootComponent} from 'expo';

import {prepareBrowser} from 'dev/browser';
import {DevRoot} from 'dev/menu/DevRoot';

const urlParameters = prepareBrowser();

registerRootComponent(() => <DevRoot initialChanges={urlParameters} hasOverlay={urlParameters.overlay !== 'false'} />);
