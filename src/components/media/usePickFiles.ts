import { Linking } from 'react-native';

import type { PickedFile, PickRequest } from '@/device/pickers';
import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useDevice } from '@/hooks/useServices';

import { showToast } from '../Toast';

const MAX_FILE_BYTES = 25 * 1024 * 1024;

function findRefusal(file: PickedFile, { source }: PickRequest): string | null {
  if (file.sizeBytes === 0) return 'file_empty';
  if (file.sizeBytes > MAX_FILE_BYTES) return 'file_too_large';
  if (source === 'gif' && file.mimeType !== 'image/gif') return 'not_a_gif';
  return null;
}

/** Returns a function that opens a picker and gives the usable files. It reports the others. */
export function usePickFiles(): (request: PickRequest) => Promise<PickedFile[]> {
  const { pickers, files } = useDevice();
  const { translateCode } = useErrorMessages('media');

  function showRefusal(code: string) {
    const onPress = code === 'camera_denied' ? () => void Linking.openSettings() : undefined;
    showToast({ tone: 'danger', title: translateCode(code), onPress });
  }

  return async (request) => {
    const result = await pickers
      .pickFiles(request)
      .catch(() => ({ files: [], refusals: ['picker_failed'] }));
    const refusals: string[] = [...result.refusals];
    const usableFiles: PickedFile[] = [];
    for (const file of result.files) {
      // The document picker has no selection limit.
      const refusal =
        usableFiles.length < request.limit ? findRefusal(file, request) : 'too_many_files';
      if (refusal) {
        refusals.push(refusal);
        await files.deleteFile(file.path);
      } else {
        usableFiles.push(file);
      }
    }
    if (refusals[0]) showRefusal(refusals[0]);
    return usableFiles;
  };
}
