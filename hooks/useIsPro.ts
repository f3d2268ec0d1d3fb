import {isProActive} from 'domain/entitlement';
import {useNow} from 'hooks/useNow';
import {useStore} from 'hooks/useStore';
import {ENTITLEMENT_STORE} from 'storage/entitlement';

export function useIsPro(): boolean {
  return isProActive(useStore(ENTITLEMENT_STORE).value, useNow());
}
