import { failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { QUEUED_CLOCK_IN } from '@testing/clock';
import { createEmployee, createHome } from '@testing/fixtures';
import { pressButton } from '@testing/interactions';
import { launchApp, launchSignedInApp, restartApp } from '@testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { addClockEvent } from '@/store/clockQueue';
import { setBiometricsEnabled } from '@/store/session';

const SIGN_IN_RESULT = {
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  employee: createEmployee(),
};

async function submitCredentials() {
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), 'aisyah@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  await pressButton('Sign in');
}

const findHomeTab = () => screen.findByRole('tab', { name: 'Home' });

describe('signing in', () => {
  it('is urged while the phone holds a queued clock event', async () => {
    const { services } = await launchApp();

    await act(async () => void services.store.dispatch(addClockEvent(QUEUED_CLOCK_IN)));

    expect(await screen.findByText('1 clock record hasn’t been sent')).toBeOnTheScreen();
  });

  it('opens Home', async () => {
    mockEndpoint('post', '/auth/login', SIGN_IN_RESULT);
    mockEndpoint('get', '/home', createHome());
    await launchApp();

    await submitCredentials();

    expect(await findHomeTab()).toBeSelected();
  });

  it('reports wrong credentials', async () => {
    mockEndpoint('post', '/auth/login', refuseWith(401, 'invalid_credentials'));
    await launchApp();

    await submitCredentials();

    expect(await screen.findByText('Invalid credentials')).toBeOnTheScreen();
  });

  it('asks for a retry without a network', async () => {
    mockEndpoint('post', '/auth/login', failWithNetworkError);
    await launchApp();

    await submitCredentials();

    expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  });

  it("starts in the phone's language", async () => {
    await launchApp({ languageCodes: ['ta', 'ms', 'en'] });

    expect(await screen.findByText('Selamat kembali')).toBeOnTheScreen();
  });

  it('turns biometrics on from the offer', async () => {
    mockEndpoint('post', '/auth/login', SIGN_IN_RESULT);
    mockEndpoint('get', '/home', createHome());
    await launchApp({ settings: { biometricResult: 'success' } });
    await submitCredentials();

    await pressButton('Turn on');
    await restartApp({ settings: { biometricResult: 'cancelled' } });

    expect(await screen.findByText('Hello, Aisyah')).toBeOnTheScreen();
  });

  it('requires a one-time password to be replaced', async () => {
    await launchSignedInApp({ home: { employee: createEmployee({ mustChangePassword: true }) } });
    mockEndpoint('post', '/auth/change-password', null);
    mockEndpoint('get', '/home', createHome());

    fireEvent.changeText(await screen.findByLabelText('Password from HR'), 'one-time');
    fireEvent.changeText(screen.getByLabelText('New password'), 'my-own-password');
    await pressButton('Save');

    expect(await findHomeTab()).toBeSelected();
  });
});

describe('biometric unlock', () => {
  beforeEach(async () => {
    const { services } = await launchSignedInApp();
    await act(async () => services.store.dispatch(setBiometricsEnabled(true)));
  });

  it('opens Home offline', async () => {
    await restartApp({ settings: { biometricResult: 'success', isOnline: false } });

    expect(await findHomeTab()).toBeSelected();
  });

  it('loads no token before a successful check', async () => {
    const { services } = await restartApp({ settings: { biometricResult: 'failed' } });
    await screen.findByText('Not recognised. 2 tries left.');

    expect(services.session.credentials).toBeNull();
  });

  it('does not offer the password offline, where it cannot be checked', async () => {
    await restartApp({ settings: { biometricResult: 'cancelled', isOnline: false } });

    expect(await screen.findByRole('button', { name: 'Use password' })).toBeDisabled();
  });

  it('falls back to the password after 3 failures', async () => {
    await restartApp({ settings: { biometricResult: 'failed' } });
    await screen.findByText('Not recognised. 2 tries left.');
    await pressButton('Unlock');
    await screen.findByText('Not recognised. 1 try left.');

    await pressButton('Unlock');

    expect(await screen.findByText('Enter your password to continue.')).toBeOnTheScreen();
  });
});
