import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createExpoDevice } from '@/device/expo';
import { requireHttpsUrl } from '@/utils/apiUrl';

const apiUrl = requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL);
const device = createExpoDevice(apiUrl);

registerRootComponent(() => <App apiUrl={apiUrl} device={device} />);
