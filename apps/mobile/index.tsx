import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as v from 'valibot';

import { createDeviceServices } from './src/adapters/create-device-services';
import { AppRoot } from './src/app-root';

const services = createDeviceServices(v.parse(v.string(), Constants.expoConfig?.extra?.serverUrl));

registerRootComponent(() => <AppRoot services={services} />);
