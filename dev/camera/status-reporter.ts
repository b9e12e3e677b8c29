import type { Schemas, UplinkSocket } from './protocol';

const REPORT_INTERVAL_MS = 60_000;
const PROBE_INTERVAL_MS = 5_000;
const PROBE_DURATION_MS = 180_000;
const RETRY_DELAY_MS = 5_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

interface StatusReporterOptions {
  socket: UplinkSocket;
  buildReport: () => Schemas['StatusReport'];
  onAcknowledgement: (relayTime: Date, roundTripMs: number) => void;
}

/** Sends `status:report` on connect, on request, and periodically; more often during a signal probe. */
export class StatusReporter {
  private timer?: ReturnType<typeof setTimeout>;
  private probeEndTime = 0;
  private sentCount = 0;
  private acknowledgedCount = 0;

  constructor(private readonly options: StatusReporterOptions) {
    options.socket.on('connect', () => this.sendReport());
    options.socket.on('signal:probe', () => {
      this.probeEndTime = Date.now() + PROBE_DURATION_MS;
      this.sendReport();
    });
    options.socket.on('disconnect', () => clearTimeout(this.timer));
  }

  /** True when the relay has acknowledged the latest report. */
  get isAcknowledged(): boolean {
    return this.acknowledgedCount === this.sentCount;
  }

  get isProbing(): boolean {
    return Date.now() < this.probeEndTime;
  }

  /** Does nothing while disconnected, because every connect sends a report. */
  sendReport(): void {
    const { socket, buildReport, onAcknowledgement } = this.options;
    if (!socket.connected) return;
    const sentAt = Date.now();
    const reportNumber = ++this.sentCount;
    this.scheduleReport(
      this.isProbing ? PROBE_INTERVAL_MS : REPORT_INTERVAL_MS,
    );
    socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emit('status:report', buildReport(), (error, response) => {
        if (error || 'code' in response) {
          this.scheduleReport(RETRY_DELAY_MS);
          return;
        }
        this.acknowledgedCount = reportNumber;
        onAcknowledgement(new Date(response.relayTime), Date.now() - sentAt);
      });
  }

  private scheduleReport(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.options.socket.connected) {
      this.timer = setTimeout(() => this.sendReport(), delayMs);
    }
  }
}
