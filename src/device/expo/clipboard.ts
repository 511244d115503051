import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '../clipboard';

export const expoClipboard: ClipboardService = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
