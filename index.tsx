import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { App } from '@/components/App';
import { createDeviceServices } from '@/services/device';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
