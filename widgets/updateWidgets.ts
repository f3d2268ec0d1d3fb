import type {CoreServices} from 'services/services';
import {logWarning} from 'utils/logger';
import {loadPayload} from 'widgets/loadPayload';

/** Redraws the home-screen widgets from the cache. It makes no request and never rejects. */
export async function updateWidgets(services: CoreServices): Promise<void> {
  const {widgets, clock} = services;
  try {
    if (await widgets.needsPayload()) {
      await widgets.publishPayload(await loadPayload(services), clock.getTime());
    }
  } catch (error) {
    logWarning('update of the widgets failed', error);
  }
}
