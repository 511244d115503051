import type { DeviceServices } from '@/device';

import type { DevControls } from '../controls';
import { FakeBiometricService } from './FakeBiometricService';
import { FakeClipboardService } from './FakeClipboardService';
import { FakeDatePickerService } from './FakeDatePickerService';
import { type BlobStore, FakeFileService, memoryBlobStore } from './FakeFileService';
import { FakeLocationService } from './FakeLocationService';
import { FakeNetworkService } from './FakeNetworkService';
import { FakePdfViewer } from './FakePdfViewer';
import { FakePickerService, type FileChooser } from './FakePickerService';
import { FakePrinterService } from './FakePrinterService';
import { FakePushService } from './FakePushService';
import { FakeSecureStorageService } from './FakeSecureStorageService';

type FileHost = { blobStore: BlobStore; chooseFiles: FileChooser };

const MEMORY_FILE_HOST: FileHost = { blobStore: memoryBlobStore, chooseFiles: async () => [] };

export function createFakeDevice(
  controls: DevControls,
  languageCodes: string[] = ['en'],
  { blobStore, chooseFiles }: FileHost = MEMORY_FILE_HOST,
) {
  const files = new FakeFileService(blobStore);
  return {
    biometrics: new FakeBiometricService(controls),
    clipboard: new FakeClipboardService(),
    datePicker: new FakeDatePickerService(),
    files,
    haptics: { play: () => {} },
    location: new FakeLocationService(controls),
    network: new FakeNetworkService(controls),
    PdfViewer: FakePdfViewer,
    pickers: new FakePickerService(files, chooseFiles),
    printer: new FakePrinterService(files),
    push: new FakePushService(controls),
    secureStorage: new FakeSecureStorageService(),
    system: {
      getLanguageCodes: () => languageCodes,
      getAppVersion: () => '1.0.0',
      createUuid: (): string => crypto.randomUUID(),
      setColorScheme: () => {},
    },
  } satisfies DeviceServices;
}
