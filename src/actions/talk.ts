import { Platform } from 'react-native';

import { getAudioLevel, LEVEL_HISTORY_LENGTH } from '@/helpers/audio-level';
import { type AudioChunk, getDeviceServices } from '@/services/device.service';
import {
  type CameraSocket,
  getSocket,
  subscribeToSocketEvent,
} from '@/services/socket.service';
import { createTalkStore } from '@/stores/talk.store';
import { showToast, type Toast } from '@/stores/toast.store';

import type { LiveController } from './live';

/** The chunk that is being captured at the release holds the last syllable, and arrives within this time. */
export const LAST_CHUNK_TIMEOUT_MS = 150;

const BUSY_TOAST: Toast = {
  message: 'Someone is already speaking',
  icon: 'account-voice',
  tone: 'warning',
};
const UNREACHABLE_TOAST: Toast = {
  message: 'Your voice did not reach the camera',
  tone: 'danger',
};
const MICROPHONE_TOAST: Toast = {
  message: 'The microphone is not available',
  tone: 'danger',
};
const LIMIT_TOAST: Toast = {
  message: 'You can speak for a minute at a time',
  tone: 'warning',
};

/** One press of the talk button. */
class Utterance {
  isEnded = false;
  /** True once `talk:start` has been sent. */
  hasRequestedLock = false;
  /** Set between the release and the last chunk. */
  releaseTimer?: ReturnType<typeof setTimeout>;
  readonly ended: Promise<void>;
  private resolveEnded = () => {};

  constructor(
    readonly socket: CameraSocket,
    readonly sessionId: string,
  ) {
    this.ended = new Promise((resolve) => (this.resolveEnded = resolve));
  }

  end(toast?: Toast): void {
    if (toast) showToast(toast);
    clearTimeout(this.releaseTimer);
    this.isEnded = true;
    this.resolveEnded();
  }
}

/** Streams the microphone to the camera between `start` and `release`, with the live player paused. */
export class TalkController {
  readonly store = createTalkStore();

  private utterance?: Utterance;
  /** An utterance begins only once the previous one has closed the microphone. */
  private queue = Promise.resolve();

  constructor(
    private readonly cameraId: string,
    private readonly live: LiveController,
  ) {}

  start = (): void => {
    const { session } = this.live.store.getState();
    if (!session) return;
    this.stop();
    const socket = getSocket(this.cameraId);
    if (!socket?.connected) return showToast(UNREACHABLE_TOAST);
    const utterance = new Utterance(socket, session.id);
    this.utterance = utterance;
    this.queue = this.queue.then(() => this.runUtterance(utterance));
  };

  release = (): void => {
    const { utterance } = this;
    if (utterance && this.store.getState().phase === 'speaking') {
      utterance.releaseTimer ??= setTimeout(
        () => utterance.end(),
        LAST_CHUNK_TIMEOUT_MS,
      );
    } else this.stop();
  };

  /** Closes the microphone without waiting for the last chunk. */
  stop = (): void => this.utterance?.end();

  private async runUtterance(utterance: Utterance): Promise<void> {
    if (utterance.isEnded) return;
    this.store.setState({ phase: 'starting' });
    const unsubscribe = this.subscribeToInterruptions(utterance);
    try {
      await this.captureAudio(utterance);
    } catch {
      // A phone call, or another app, holds the microphone.
      utterance.end(MICROPHONE_TOAST);
    }
    unsubscribe();
    if (utterance.hasRequestedLock && utterance.socket.connected)
      utterance.socket.emit('talk:stop');
    this.store.setState({ phase: 'idle', levels: [] });
    this.live.unpause();
  }

  private async captureAudio(utterance: Utterance): Promise<void> {
    const paused = this.live.pause();
    // On iOS, the player resets the audio session as it pauses, which would end a capture that had already begun.
    if (Platform.OS === 'ios') await Promise.race([paused, utterance.ended]);
    if (utterance.isEnded) return;
    const stopCapture = await getDeviceServices().microphone.startCapture(
      (chunk) => this.sendChunk(utterance, chunk),
    );
    if (!utterance.isEnded) this.store.setState({ phase: 'speaking' });
    await utterance.ended;
    stopCapture();
  }

  /** The relay handles a socket's events in order, so audio follows `talk:start` without waiting for the grant. */
  private sendChunk(
    utterance: Utterance,
    { samples, sampleRate }: AudioChunk,
  ): void {
    const { socket, sessionId } = utterance;
    if (utterance.isEnded) return;
    if (!utterance.hasRequestedLock) {
      utterance.hasRequestedLock = true;
      socket.emit(
        'talk:start',
        { sessionId, sampleRate },
        ({ granted, reason }) => {
          if (!granted)
            utterance.end(reason === 'busy' ? BUSY_TOAST : UNREACHABLE_TOAST);
        },
      );
    }
    socket.emit('talk:audio', samples);
    if (utterance.releaseTimer) utterance.end();
    this.store.setState(({ levels }) => ({
      levels: [...levels, getAudioLevel(samples)].slice(-LEVEL_HISTORY_LENGTH),
    }));
  }

  private subscribeToInterruptions(utterance: Utterance): () => void {
    const unsubscribeFromLock = subscribeToSocketEvent(
      'talk:ended',
      (cameraId, { reason }) => {
        if (cameraId === this.cameraId)
          utterance.end(
            reason === 'time_limit' ? LIMIT_TOAST : UNREACHABLE_TOAST,
          );
      },
    );
    const unsubscribeFromSession = this.live.store.subscribe(({ session }) => {
      if (session?.id !== utterance.sessionId) utterance.end();
    });
    // A disconnected socket would buffer the audio, and play it whenever it reconnects.
    const unsubscribeFromSocket = subscribeToSocketEvent(
      'disconnect',
      (cameraId) => {
        if (cameraId === this.cameraId) utterance.end(UNREACHABLE_TOAST);
      },
    );
    return () => {
      unsubscribeFromLock();
      unsubscribeFromSession();
      unsubscribeFromSocket();
    };
  }
}
