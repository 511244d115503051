import type { ClipboardService } from '@/device/clipboard';

export class FakeClipboardService implements ClipboardService {
  text = '';

  async copyText(text: string) {
    this.text = text;
  }
}
