import type { ComponentType } from 'react';

import type { BiometricService } from './biometrics';
import type { ClipboardService } from './clipboard';
import type { DatePickerService } from './datePicker';
import type { FileService } from './files';
import type { HapticService } from './haptics';
import type { LocationService } from './location';
import type { NetworkService } from './network';
import type { PdfViewerProps } from './pdfViewer';
import type { PickerService } from './pickers';
import type { PrinterService } from './printer';
import type { PushService } from './push';
import type { SecureStorageService } from './secureStorage';
import type { SystemService } from './system';

/** Everything that the app needs from the phone. The entry point passes it to `<App>`. */
export type DeviceServices = {
  biometrics: BiometricService;
  clipboard: ClipboardService;
  datePicker: DatePickerService;
  files: FileService;
  haptics: HapticService;
  location: LocationService;
  network: NetworkService;
  PdfViewer: ComponentType<PdfViewerProps>;
  pickers: PickerService;
  printer: PrinterService;
  push: PushService;
  secureStorage: SecureStorageService;
  system: SystemService;
};
