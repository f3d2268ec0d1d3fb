import {ExtensionStorage} from '@bacons/apple-targets';

import type {WidgetService} from 'services/widgets';
import {APP_GROUP, PAYLOAD_KEY} from 'widgets/appGroup';

export const iosWidgets: WidgetService = {
  // iOS does not start the app when a widget is added, so the payload must already be there.
  needsPayload: () => Promise.resolve(true),
  publishPayload(payload) {
    const storage = new ExtensionStorage(APP_GROUP);
    const json = JSON.stringify(payload);
    // iOS limits the number of reloads per day.
    if (storage.get(PAYLOAD_KEY) !== json) {
      storage.set(PAYLOAD_KEY, json);
      ExtensionStorage.reloadWidget();
    }
    return Promise.resolve();
  },
  requestPin: null,
};
