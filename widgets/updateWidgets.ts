import type {CoreServices} from 'services/services';

export async function updateWidgets(_services: CoreServices): Promise<void> {}
