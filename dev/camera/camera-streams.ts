import { LiveUploader } from './media/live-uploader';
import { ReplayUploader } from './media/replay-uploader';
import { StreamClient, type StreamClientOptions } from './media/stream-client';
import type { Schemas, UplinkSocket } from './protocol';

const MAX_LOGGED_FETCH_COUNT = 200;

/** Routes the relay's live and replay commands to their uploaders. */
export class CameraStreams {
  /** The latest `replay:fetch` commands, oldest first. */
  replayFetches: Schemas['ReplayFetch'][] = [];
  private readonly client: StreamClient;
  private readonly live: LiveUploader;
  private readonly replay: ReplayUploader;

  constructor(socket: UplinkSocket, options: StreamClientOptions) {
    this.client = new StreamClient(options);
    this.live = new LiveUploader(this.client);
    this.replay = new ReplayUploader(this.client);
    socket.on('live:start', ({ streamId }) => this.live.start(streamId));
    socket.on('live:stop', ({ streamId }) => this.live.stop(streamId));
    socket.on('replay:fetch', (command) => {
      this.replayFetches = [...this.replayFetches, command].slice(
        -MAX_LOGGED_FETCH_COUNT,
      );
      this.replay.uploadChunk(command);
    });
    socket.on('disconnect', () => {
      this.live.stopAll();
      this.replay.stopAll();
    });
  }

  get isLive(): boolean {
    return this.live.isStreaming;
  }

  setStalled(isStalled: boolean): void {
    this.client.isStalled = isStalled;
  }
}
