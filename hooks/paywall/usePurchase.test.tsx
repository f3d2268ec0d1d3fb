import {act, renderHook} from '@testing-library/react-native';

import {usePurchase} from 'hooks/paywall/usePurchase';
import {ServicesContext} from 'hooks/useServices';
import {ENTITLEMENT_STORE} from 'storage/entitlement';
import {createTestServices} from 'tests/createTestServices';
import {rejectStoreWrites} from 'tests/updateStore';

it('reports a paid purchase as unsaved, not as failed, when the entitlement cannot be stored', async () => {
  const services = await createTestServices();
  rejectStoreWrites(services, ENTITLEMENT_STORE);
  const onUnlock = jest.fn();
  const {result} = await renderHook(() => usePurchase(onUnlock), {
    wrapper: ({children}) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  await act(() => result.current.purchaseOffering('pro.annual'));

  expect(result.current.outcome).toBe('unsaved');
  expect(onUnlock).not.toHaveBeenCalled();
});
