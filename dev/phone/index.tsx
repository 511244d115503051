/** A development build: the real device services against the server on the machine that runs Metro. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { App } from '@/App';
import { createExpoDevice } from '@/device/expo';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
const device = createExpoDevice(apiUrl);

registerRootComponent(() => <App apiUrl={apiUrl} device={device} />);
