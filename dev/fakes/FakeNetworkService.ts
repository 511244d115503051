import type { NetworkService } from '@/device/network';

import type { DevControls } from '../controls';

export class FakeNetworkService implements NetworkService {
  constructor(private readonly controls: DevControls) {}

  subscribe(listener: (isOnline: boolean) => void): () => void {
    const reportState = () => listener(this.controls.getSettings().isOnline);
    reportState();
    return this.controls.subscribe(reportState);
  }
}
