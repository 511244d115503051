import { failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { createEmployee } from '@testing/fixtures';
import { pressButton, typeText } from '@testing/interactions';
import { launchSignedInApp } from '@testing/renderApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Profile } from '@/services/generated/types.gen';

const PROFILE: Profile = {
  ...createEmployee(),
  employeeNumber: 'E0007',
  phone: '+60123456789',
  formattedPhone: '+60 12-345 6789',
  emergencyContactName: '',
  emergencyContactPhone: '',
  formattedEmergencyContactPhone: '',
  managerId: 'manager-1',
  manager: { id: 'manager-1', name: 'Daniel Tan', dept: 'Sales', photoUrl: null },
  siteName: null,
  joinDate: '2024-03-01',
  birthday: '1995-07-21',
  biometricEnabled: false,
  active: true,
};

function openProfile(settings = {}) {
  mockEndpoint('get', '/me', PROFILE);
  return launchSignedInApp({ path: 'profile', settings });
}

async function savePhone(text: string) {
  await pressButton('Edit');
  await typeText('Phone', text);
  await pressButton('Save');
}

test('work details are shown without the birth year', async () => {
  await openProfile();

  expect(await screen.findByText('Daniel Tan')).toBeOnTheScreen();
  expect(screen.getByText('21 July')).toBeOnTheScreen();
  expect(screen.queryByText('Work site')).toBeNull();
});

test('a cleared phone number is saved and the form closes', async () => {
  const requests = mockEndpoint('patch', '/me', { ...PROFILE, phone: '', formattedPhone: '' });
  await openProfile();

  await savePhone('');

  await waitFor(() => expect(screen.getAllByText('Not added')).toHaveLength(2));
  expect(requests[0]?.body).toMatchObject({ phone: '' });
});

test('an invalid phone number is explained and kept', async () => {
  mockEndpoint('patch', '/me', refuseWith(400, 'invalid', { phone: ['invalid_phone'] }));
  await openProfile();

  await savePhone('12345');

  expect(await screen.findByText('Enter a valid number, such as 012-345 6789.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('12345');
});

test('a cropped photo whose upload failed is saved on Retry', async () => {
  mockEndpoint('post', '/media', failWithNetworkError);
  const requests = mockEndpoint('patch', '/me', { ...PROFILE, photoUrl: '/media/1' });
  const { device } = await openProfile();
  device.pickers.queueFiles({ name: 'me.jpg', mimeType: 'image/jpeg' });
  await pressButton('Change photo');
  await pressButton('Take a photo');
  await screen.findByText('Your photo wasn’t saved');
  mockEndpoint('post', '/media', { url: '/media/1' });

  await pressButton('Retry');

  await waitFor(() => expect(requests[0]?.body).toEqual({ photoUrl: '/media/1' }));
  expect(device.pickers.requests).toEqual([{ source: 'camera', limit: 1, isSquareCrop: true }]);
});

test('offline, the settings work and the details cannot be edited', async () => {
  const { controls } = await openProfile();
  await screen.findByText('Daniel Tan');

  act(() => controls.updateSettings({ isOnline: false }));
  fireEvent.press(screen.getByRole('tab', { name: 'Dark' }));

  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Change photo' })).toBeDisabled();
});

test('the biometrics switch turns on after a successful check', async () => {
  mockEndpoint('patch', '/me', PROFILE);
  const { services } = await openProfile({ biometricResult: 'success' });
  await screen.findByText('Daniel Tan');

  await act(() => fireEvent(screen.getByLabelText('Biometric unlock'), 'valueChange', true));

  expect(services.store.getState().session.isBiometricsEnabled).toBe(true);
});

test('sign-out leaves no file or cached response on the phone', async () => {
  const { device, services } = await openProfile();
  await screen.findByText('Daniel Tan');
  await device.files.writeText('handbook/1.json', '{}');

  await act(() => services.session.signOut());

  expect(await device.files.store.listPaths()).toEqual([]);
  const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedValues)).not.toMatch(/Aisyah|Daniel/);
});

test("during an offline sign-out the banner does not show the employee's last update", async () => {
  const { controls, device, services } = await openProfile();
  await screen.findByText('Daniel Tan');
  act(() => controls.updateSettings({ isOnline: false }));
  jest.spyOn(device.secureStorage, 'removeItem').mockReturnValue(new Promise(() => undefined));

  await act(async () => void services.session.signOut());

  await screen.findByLabelText('Password');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
