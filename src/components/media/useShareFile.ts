import { useMutation } from '@tanstack/react-query';

import { useErrorMessages } from '@/hooks/useErrorMessages';
import { useServices } from '@/hooks/useServices';
import { getLocalFile, type NamedFile } from '@/services/mediaFiles';

import { showToast } from '../Toast';

/** A mutation that downloads a file when necessary and opens the share sheet. It reports failures. */
export function useShareFile() {
  const services = useServices();
  const { getErrorMessage } = useErrorMessages('media');
  return useMutation({
    mutationFn: async (file: NamedFile) =>
      services.device.files.shareFile(await getLocalFile(services, file)),
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
  });
}
