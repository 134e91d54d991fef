import '@expo/metro-runtime';

import { App } from '@/components/App';
import { createDeviceServices } from '@/services/device';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { applyScenario } from './applyScenario';
import { createBrowserServices } from './browser';
import { parseScenario } from './scenario';

/** Differs from the release namespace, so that fake prices never enter a real ledger. */
const STORAGE_NAMESPACE = 'cupel-dev';

const isBrowser = Platform.OS === 'web';
const queryString = (isBrowser && window.location.search) || process.env.EXPO_PUBLIC_SCENARIO || '';
const servicesPromise = applyScenario(
  isBrowser ? createBrowserServices(STORAGE_NAMESPACE) : createDeviceServices(STORAGE_NAMESPACE),
  parseScenario(queryString),
);

function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
