import type { DeviceServices } from '..';
import { expoBiometrics } from './biometrics';
import { expoClipboard } from './clipboard';
import { expoDatePicker } from './datePicker';
import { expoFiles } from './files';
import { expoHaptics } from './haptics';
import { expoLocation } from './location';
import { NativePdfViewer } from './NativePdfViewer';
import { createExpoNetwork } from './network';
import { expoPickers } from './pickers';
import { expoPrinter } from './printer';
import { expoPush } from './push';
import { expoSecureStorage } from './secureStorage';
import { expoSystem } from './system';

export function createExpoDevice(apiUrl: string): DeviceServices {
  return {
    biometrics: expoBiometrics,
    clipboard: expoClipboard,
    datePicker: expoDatePicker,
    files: expoFiles,
    haptics: expoHaptics,
    location: expoLocation,
    network: createExpoNetwork(apiUrl),
    PdfViewer: NativePdfViewer,
    pickers: expoPickers,
    printer: expoPrinter,
    push: expoPush,
    secureStorage: expoSecureStorage,
    system: expoSystem,
  };
}
