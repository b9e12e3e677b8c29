import { io } from 'socket.io-client';

import { CameraClock } from './camera-clock';
import { type CameraState, DEFAULT_CAMERA_STATE } from './camera-state';
import { CameraStreams } from './camera-streams';
import { createPassage, type PassageOptions } from './capture';
import { DetectionSettings } from './detection-settings';
import {
  generateBacklog,
  generateHistory,
  generateRecordings,
} from './history';
import type { Site } from './media/footage';
import { MemoryCard, type Recording } from './memory-card';
import { type CapturedPassage, PassageQueue } from './passage-queue';
import type { CameraCredentials, UplinkSocket } from './protocol';
import { buildStatusReport } from './status-report';
import { StatusReporter } from './status-reporter';
import { TalkRecorder } from './talk-recorder';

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
  private readonly streams: CameraStreams;
  private readonly detection: DetectionSettings;
  private readonly card: MemoryCard;
  private readonly talkRecorder: TalkRecorder;
  private state = DEFAULT_CAMERA_STATE;

  constructor(
    relayUrl: string,
    talkDirectory: string,
    private readonly options: CameraOptions,
  ) {
    const { cameraId, cameraToken } = options.credentials;
    const uplinkPath = `/cameras/${cameraId}/uplink`;
    const uplinkUrl = relayUrl + uplinkPath;
    this.passageQueue = new PassageQueue(uplinkUrl, cameraToken);
    this.socket = io(relayUrl, {
      path: `${uplinkPath}/socket.io`,
      auth: { token: cameraToken },
      transports: ['websocket'],
      forceNew: true,
      autoConnect: false,
    });
    this.detection = new DetectionSettings(this.socket);
    this.streams = new CameraStreams(this.socket, {
      uplinkUrl,
      cameraToken,
      site: options.site,
    });
    this.card = new MemoryCard(this.socket);
    this.talkRecorder = new TalkRecorder(this.socket, talkDirectory);
    this.statusReporter = new StatusReporter({
      socket: this.socket,
      buildReport: () => buildStatusReport(this.state, this.detection.applied),
      // Uploads start only once the queued passages carry the relay's time.
      onAcknowledgement: (relayTime, roundTripMs) => {
        this.passageQueue.restamp(
          this.clock.synchronize(relayTime, roundTripMs),
        );
        this.card.sendUpdate();
        this.passageQueue.resume();
      },
    });
    this.socket.on('disconnect', () => this.passageQueue.pause());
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
      isStreaming: this.streams.isLive,
      replayFetches: this.streams.replayFetches,
      talkDurationMs: this.talkRecorder.currentDurationMs,
      utterances: this.talkRecorder.utterances,
      queuedPassageCount: this.passageQueue.length,
    };
  }

  setState(changes: Partial<CameraState>): void {
    this.state = { ...this.state, ...changes };
    this.streams.setStalled(this.state.isStreamStalled);
    this.card.setMode({
      isReadable: this.state.card === 'ok' || this.state.card === 'full',
      isRecording: this.state.isPoweredOn && this.state.isRecording,
    });
    if (!this.canConnect()) this.socket.disconnect();
    this.detection.setHeld(this.state.isConfirmationHeld);
    this.statusReporter.sendReport();
    // During a handshake, `connect` would send a second CONNECT, for which the relay closes the transport.
    if (this.canConnect() && !this.socket.active) this.socket.connect();
  }

  /** Reconnects with the factory detection settings. */
  reboot(): void {
    this.socket.disconnect();
    this.detection.restoreDefaults();
    this.setState({});
  }

  capturePassage(options: PassageOptions): CapturedPassage {
    const passage = createPassage(
      this.options.site,
      this.clock.getTime(),
      options,
    );
    this.card.sendUpdateBurst();
    this.passageQueue.enqueue([passage], {
      isTimeProvisional: !this.clock.isSynchronized && !options.at,
    });
    return passage;
  }

  captureHistory(dayCount: number, end: Date): CapturedPassage[] {
    this.replaceRecordings(generateRecordings(dayCount, end));
    const passages = generateHistory(this.options.site, dayCount, end);
    this.passageQueue.enqueue(passages);
    return passages;
  }

  captureBacklog(passageCount: number): CapturedPassage[] {
    const passages = generateBacklog(this.options.site, passageCount);
    this.passageQueue.enqueue(passages);
    return passages;
  }

  replaceRecordings(recordings: Recording[]): void {
    this.card.replaceRecordings(recordings);
    this.statusReporter.sendReport();
  }

  private canConnect(): boolean {
    return this.state.isPoweredOn && this.state.hasNetwork;
  }

  /** True when the relay has everything that the camera is able to send. */
  private isSynchronized(): boolean {
    if (!this.socket.connected) return !this.canConnect();
    return (
      this.statusReporter.isAcknowledged &&
      this.card.isSynchronized &&
      this.passageQueue.length === 0
    );
  }
}
