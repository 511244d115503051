import type { ClipboardService } from '../../src/device/clipboard';

export class FakeClipboardService implements ClipboardService {
  text = '';

  async copyText(text: string) {
    this.text = text;
  }
}
