/** The browser preview: the production app with stand-ins for the phone, against the real server. */
import { registerRootComponent } from 'expo';
import { StyleSheet, View } from 'react-native';

import { App } from '@/App';
import type { AppServices } from '@/services/appServices';
import { updateSessionEmployee } from '@/store/session';

import { DevControls, type DevSettings } from './controls';
import { DevPanel } from './DevPanel';
import { createFakeDevice } from './fakes';
import { BrowserBlobStore } from './fakes/BrowserBlobStore';
import { chooseBrowserFiles } from './fakes/chooseBrowserFiles';

const SETTINGS_KEY = 'devSettings';

// The API listens on the port below the preview's own.
const apiUrl = `http://${location.hostname}:${Number(location.port) - 1}`;

const storedSettings = JSON.parse(
  localStorage.getItem(SETTINGS_KEY) ?? '{}',
) as Partial<DevSettings>;
const controls = new DevControls(storedSettings);
controls.subscribe(() =>
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(controls.getSettings())),
);
globalThis.devControls = controls;

const device = createFakeDevice(
  controls,
  navigator.languages.map((languageTag) => languageTag.slice(0, 2)),
  { blobStore: new BrowserBlobStore(), chooseFiles: chooseBrowserFiles },
);

function connectBrowser({ store }: AppServices): void {
  globalThis.switchLocale = (locale) => store.dispatch(updateSessionEmployee({ locale }));
  // The address is the preview's launch link, which would reopen Profile after the next sign-in.
  let previousEmployee = store.getState().session.employee;
  store.subscribe(() => {
    const { employee } = store.getState().session;
    if (previousEmployee && !employee) history.replaceState(null, '', '/');
    previousEmployee = employee;
  });
}

// On a phone a multiline input grows with its text, and a switch keeps `thumbColor` while on.
document.head.insertAdjacentHTML(
  'beforeend',
  `<style>
    textarea { field-sizing: content }
    div:has(+ input[role='switch']) { background-color: white !important }
  </style>`,
);

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: 480, marginHorizontal: 'auto' },
});

registerRootComponent(() => (
  <View style={styles.phone}>
    <App apiUrl={apiUrl} device={device} onLaunch={connectBrowser} />
    {!navigator.webdriver && <DevPanel controls={controls} />}
  </View>
));
