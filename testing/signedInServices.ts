import { DevControls } from '@dev/controls';
import { createFakeDevice } from '@dev/fakes';

import { createAppServices } from '@/services/appServices';

import { API_URL, mockEndpoint } from './api';
import { createEmployee } from './fixtures';

/** The app's services without its screens. The token is `access-1`, and `access-2` once refreshed. */
export async function createSignedInServices() {
  const tokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };
  mockEndpoint('post', '/auth/login', { ...tokens, employee: createEmployee() });
  mockEndpoint('post', '/auth/refresh', { ...tokens, accessToken: 'access-2' });
  mockEndpoint('post', '/auth/logout', null);
  const controls = new DevControls();
  const device = createFakeDevice(controls);
  const services = await createAppServices({ apiUrl: API_URL, device });
  await services.session.signIn({ email: 'aisyah@example.com', password: 'password' });
  return { controls, device, services };
}
