import {LOCATIONS_STORE} from 'storage/locations';
import {runAlertCheck} from 'tasks/alerts/runAlertCheck';
import {createTestServices, restartServices} from 'tests/createTestServices';
import {createWidgetServices} from 'tests/widgetFrames';
import {updateWidgets} from 'widgets/updateWidgets';

it('publishes the result of an alert check', async () => {
  const services = await createTestServices({subscription: 'pro'});

  await runAlertCheck(services, 'background');

  expect(services.widgets.getFrame('LiveConditions').state).toBe('current');
});

it('makes no request when the cache is empty', async () => {
  const services = await createTestServices({subscription: 'pro'});
  const recordRequest = jest.fn(config => config);
  services.http.interceptors.request.use(recordRequest);

  await updateWidgets(services);

  expect(recordRequest).not.toHaveBeenCalled();
});

it.each(['free', 'expired'])('locks the widgets when the subscription is %s', async subscription => {
  const {widgets} = await createWidgetServices({subscription});

  expect(widgets.getFrame('LiveConditions').state).toBe('locked');
});

it('does not read the cache for a free user', async () => {
  const services = await createTestServices();
  const restoreQueries = jest.spyOn(services.feedCache, 'restoreQueries');

  await updateWidgets(services);

  expect(restoreQueries).not.toHaveBeenCalled();
});

it('shows "no data" and not "Pro required" before a location is chosen', async () => {
  const services = await createTestServices();
  await services.getStore(LOCATIONS_STORE).updateValue(() => []);

  await updateWidgets(services);

  expect(services.widgets.getFrame('LiveConditions').state).toBe('noData');
});

it('publishes nothing when no widget needs a payload', async () => {
  const services = await createTestServices({subscription: 'pro'});
  jest.spyOn(services.widgets, 'needsPayload').mockResolvedValue(false);

  await updateWidgets(services);

  expect(services.widgets.payload).toBeNull();
});

it('resolves when publishing fails', async () => {
  const services = await createTestServices();
  jest.spyOn(services.widgets, 'publishPayload').mockRejectedValue(new Error('native module is missing'));

  await expect(updateWidgets(services)).resolves.toBeUndefined();
});

it('resolves when storage is unreadable', async () => {
  const services = restartServices(await createTestServices());
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('database is locked'));

  await expect(updateWidgets(services)).resolves.toBeUndefined();
});
