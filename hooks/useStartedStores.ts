import { useEffect, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppVisibility } from '@/domain/lock';
import { createStores, type Stores } from '@/store';
import { startStores } from '@/store/lifecycle';

import { useServices } from './useServices';

function getVisibility(status: AppStateStatus): AppVisibility {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

/** Creates the stores, loads them and forwards `AppState` changes to the lock. */
export function useStartedStores(): Stores {
  const services = useServices();
  const [stores] = useState(() => createStores(services));

  useEffect(() => {
    const { setVisibility } = stores.lock.getState();
    setVisibility(getVisibility(AppState.currentState));
    const subscription = AppState.addEventListener('change', (status) =>
      setVisibility(getVisibility(status)),
    );
    const stopStores = startStores(stores, services);
    return () => {
      subscription.remove();
      stopStores();
    };
  }, [services, stores]);

  return stores;
}
