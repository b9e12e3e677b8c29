import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';
import { z } from 'zod';

import { CameraClock } from './camera-clock';
import { type CameraState, DEFAULT_CAMERA_STATE } from './camera-state';
import { DetectionSettings } from './detection-settings';
import { generateBacklog, generateHistory } from './history';
import type { Site } from './media/footage';
import { LiveUploader } from './media/live-uploader';
import { type CapturedPassage, PassageQueue } from './passage-queue';
import type { CameraCredentials, UplinkSocket } from './protocol';
import { categorySchema, selectRandomScene } from './scenes';
import { buildStatusReport } from './status-report';
import { StatusReporter } from './status-reporter';

export const passageOptionsSchema = z.strictObject({
  category: categorySchema,
  id: z.uuid().optional(),
  at: z.iso.datetime({ offset: true }).optional(),
  sentence: z.string().optional(),
  hasPhoto: z.boolean().optional(),
  /** Captures even while detection is off, as faulty firmware would. */
  force: z.boolean().optional(),
});

export type PassageOptions = z.infer<typeof passageOptionsSchema>;

export interface CameraOptions {
  credentials: CameraCredentials;
  label: string;
  site: Site;
  state?: Partial<CameraState>;
}

export type CameraSnapshot = ReturnType<SimulatedCamera['getSnapshot']>;

/** The firmware of one camera. It reaches the relay only through the camera API. */
export class SimulatedCamera {
  readonly clock = new CameraClock();
  private readonly statusReporter: StatusReporter;
  private readonly socket: UplinkSocket;
  private readonly passageQueue: PassageQueue;
  private readonly liveUploader: LiveUploader;
  private readonly detection: DetectionSettings;
  private state = DEFAULT_CAMERA_STATE;

  constructor(
    relayUrl: string,
    private readonly options: CameraOptions,
  ) {
    const { cameraId, cameraToken } = options.credentials;
    const uplinkPath = `/cameras/${cameraId}/uplink`;
    const uplinkUrl = relayUrl + uplinkPath;
    this.passageQueue = new PassageQueue(uplinkUrl, cameraToken);
    this.liveUploader = new LiveUploader({
      uplinkUrl,
      cameraToken,
      site: options.site,
    });
    this.socket = io(relayUrl, {
      path: `${uplinkPath}/socket.io`,
      auth: { token: cameraToken },
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
    });
    this.detection = new DetectionSettings(this.socket);
    this.statusReporter = new StatusReporter({
      socket: this.socket,
      buildReport: () => buildStatusReport(this.state, this.detection.applied),
      // Uploads start only once the queued passages carry the relay's time.
      onAcknowledgement: (relayTime, roundTripMs) => {
        this.passageQueue.restamp(
          this.clock.synchronize(relayTime, roundTripMs),
        );
        this.passageQueue.resume();
      },
    });
    this.subscribeToRelay();
    this.setState(options.state ?? {});
  }

  getSnapshot() {
    const { credentials, label, site } = this.options;
    return {
      id: credentials.cameraId,
      activationCode: credentials.activationCode,
      label,
      site,
      state: this.state,
      detection: this.detection.applied,
      isConnected: this.socket.connected,
      isSynchronized: this.isSynchronized(),
      isProbing: this.statusReporter.isProbing,
      isStreaming: this.liveUploader.isStreaming,
      queuedPassageCount: this.passageQueue.length,
    };
  }

  setState(changes: Partial<CameraState>): void {
    this.state = { ...this.state, ...changes };
    this.liveUploader.isStalled = this.state.isStreamStalled;
    if (!this.canConnect()) this.socket.disconnect();
    this.detection.setHeld(this.state.isConfirmationHeld);
    if (this.socket.connected) this.statusReporter.sendReport();
    else if (this.canConnect()) this.socket.connect();
  }

  /** Reconnects with the factory detection settings. */
  reboot(): void {
    this.socket.disconnect();
    this.detection.restoreDefaults();
    this.setState({});
  }

  capturePassage({
    category,
    id = randomUUID(),
    at = this.clock.getTime().toISOString(),
    sentence,
    hasPhoto = true,
  }: PassageOptions): CapturedPassage {
    const scene = selectRandomScene(this.options.site, category, new Date(at));
    const passage = {
      id,
      at,
      category,
      sentence: sentence ?? scene.sentence,
      photoFile: hasPhoto ? scene.file : null,
    };
    this.passageQueue.enqueue([passage]);
    return passage;
  }

  captureHistory(dayCount: number, end: Date): CapturedPassage[] {
    const passages = generateHistory(this.options.site, dayCount, end);
    this.passageQueue.enqueue(passages);
    return passages;
  }

  captureBacklog(passageCount: number): CapturedPassage[] {
    const passages = generateBacklog(this.options.site, passageCount);
    this.passageQueue.enqueue(passages);
    return passages;
  }

  private canConnect(): boolean {
    return this.state.isPoweredOn && this.state.hasNetwork;
  }

  /** True when the relay has everything that the camera is able to send. */
  private isSynchronized(): boolean {
    if (!this.socket.connected) return !this.canConnect();
    return this.statusReporter.isAcknowledged && this.passageQueue.length === 0;
  }

  private subscribeToRelay(): void {
    this.socket.on('disconnect', () => {
      this.passageQueue.pause();
      this.liveUploader.stopAll();
    });
    this.socket.on('live:start', ({ streamId }) =>
      this.liveUploader.start(streamId),
    );
    this.socket.on('live:stop', ({ streamId }) =>
      this.liveUploader.stop(streamId),
    );
  }
}
