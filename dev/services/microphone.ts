import type { Microphone } from '@/services/device.service';

import { createPermission } from './permission';

const SAMPLE_RATE = 16_000;

/** Collects the input into chunks of 100 ms of 16-bit samples. */
const WORKLET_SOURCE = `
registerProcessor('pcm-chunks', class extends AudioWorkletProcessor {
  chunk = new Int16Array(sampleRate / 10);
  sampleCount = 0;

  process([input]) {
    for (const sample of input[0] ?? []) {
      this.chunk[this.sampleCount++] = Math.max(-1, Math.min(1, sample)) * 0x7fff;
      if (this.sampleCount === this.chunk.length) {
        this.port.postMessage(this.chunk.buffer);
        this.sampleCount = 0;
      }
    }
    return true;
  }
});`;

export const microphone: Microphone = {
  ...createPermission('microphone'),
  startCapture: async (onChunk) => {
    // Unprocessed, like expo-audio's stream.
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: {
        echoCancellation: false,
        noiseSuppression: false,
        autoGainControl: false,
      },
    });
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    await context.audioWorklet.addModule(
      `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
    );
    const node = new AudioWorkletNode(context, 'pcm-chunks', {
      numberOfOutputs: 0,
    });
    node.port.onmessage = ({ data }: MessageEvent<ArrayBuffer>) =>
      onChunk({ samples: data, sampleRate: SAMPLE_RATE });
    context.createMediaStreamSource(stream).connect(node);

    return () => {
      node.port.onmessage = null;
      stream.getTracks().forEach((track) => track.stop());
      void context.close();
    };
  },
};
