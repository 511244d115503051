import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../clipboard';

export const expoClipboardService: ClipboardService = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
