import {seedFeedCache} from 'dev/seedState';
import {createTestServices} from 'tests/createTestServices';
import {updateWidgets} from 'widgets/updateWidgets';

/** Returns the services of a Pro user with current widgets. The parameters are those of createTestServices. */
export async function createWidgetServices(settings = {}, scenarioChanges = {}) {
  const services = await createTestServices({subscription: 'pro', ...settings}, scenarioChanges);
  await seedFeedCache(services, 0);
  await updateWidgets(services);
  return services;
}

export function listTextPrimitives(frame) {
  return frame.primitives.filter(primitive => primitive.type === 'text');
}

export function listTexts(frame) {
  return listTextPrimitives(frame).map(primitive => primitive.text);
}
