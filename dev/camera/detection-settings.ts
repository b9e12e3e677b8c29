import type { Schemas, UplinkSocket } from './protocol';

const APPLY_DELAY_MS = 1500;

const DEFAULT_SETTINGS: Schemas['VersionedDetection'] = {
  version: 0,
  enabled: true,
  level: 'medium',
};

interface ApplyRequest {
  settings: Schemas['VersionedDetection'];
  acknowledge: (response: Schemas['DetectionAck']) => void;
}

/** Applies each `detection:apply` after a delay, in order, and acknowledges it. */
export class DetectionSettings {
  private settings = DEFAULT_SETTINGS;
  private requests: ApplyRequest[] = [];
  private timer?: ReturnType<typeof setTimeout>;
  private isHeld = false;

  constructor(socket: UplinkSocket) {
    socket.on('detection:apply', (settings, acknowledge) => {
      this.requests.push({ settings, acknowledge });
      this.timer ??= setTimeout(() => {
        this.timer = undefined;
        this.applyRequests();
      }, APPLY_DELAY_MS);
    });
    // An acknowledgement ID is valid only on its connection; the relay resends on the next.
    socket.on('disconnect', () => (this.requests = []));
  }

  get applied(): Schemas['VersionedDetection'] {
    return this.settings;
  }

  /** While held, requests are neither applied nor acknowledged. */
  setHeld(isHeld: boolean): void {
    const isReleased = this.isHeld && !isHeld;
    this.isHeld = isHeld;
    if (isReleased) this.applyRequests();
  }

  restoreDefaults(): void {
    this.settings = DEFAULT_SETTINGS;
  }

  private applyRequests(): void {
    if (this.isHeld) return;
    for (const { settings, acknowledge } of this.requests.splice(0)) {
      this.settings = settings;
      acknowledge({ version: settings.version });
    }
  }
}
