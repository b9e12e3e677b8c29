import { expect, type Page } from '@playwright/test';

import type { Audio } from '../../dev/camera/wav';

/** Not a multiple of 10 Hz, so that consecutive 100 ms chunks differ. */
export const TONE_FREQUENCY_HZ = 443.3;

interface MicrophoneLog {
  samples: number[];
  tracks: MediaStreamTrack[];
}

declare const microphoneLog: MicrophoneLog;

/** Grants the microphone, replaces its input with a tone, and logs what the app captures. */
export const installToneMicrophone = async (page: Page): Promise<void> => {
  await page.addInitScript((frequency) => {
    const log: MicrophoneLog = { samples: [], tracks: [] };
    Object.assign(globalThis, { microphoneLog: log });
    if (!navigator.mediaDevices) return; // about:blank
    localStorage.setItem('dev.permission.microphone', 'granted');

    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const oscillator = new OscillatorNode(context, { frequency });
      const destination = new MediaStreamAudioDestinationNode(context);
      oscillator
        .connect(new GainNode(context, { gain: 0.5 }))
        .connect(destination);
      oscillator.start();
      log.tracks.push(...destination.stream.getTracks());
      return destination.stream;
    };

    window.AudioWorkletNode = class extends AudioWorkletNode {
      constructor(...args: ConstructorParameters<typeof AudioWorkletNode>) {
        super(...args);
        this.port.addEventListener('message', ({ data }) => {
          if (this.port.onmessage) log.samples.push(...new Int16Array(data));
        });
      }
    };
  }, TONE_FREQUENCY_HZ);
};

export const readCapturedSamples = (page: Page): Promise<number[]> =>
  page.evaluate(() => microphoneLog.samples);

export const isMicrophoneOpen = (page: Page): Promise<boolean> =>
  page.evaluate(() =>
    microphoneLog.tracks.some((track) => track.readyState === 'live'),
  );

/** Presses the talk button; `page.mouse.up()` releases it. */
export const holdTalkButton = async (page: Page): Promise<void> => {
  const button = page.getByRole('button', { name: 'Hold to speak' });
  await expect(button).toBeEnabled();
  await button.hover();
  await page.mouse.down();
};

/** Measures the median period between rising zero crossings, which ignores dropouts. */
export const measureFrequency = ({ samples, sampleRate }: Audio): number => {
  const periods: number[] = [];
  let previousSample = 0;
  let previousCrossingIndex = 0;
  samples.forEach((sample, index) => {
    if (previousSample < 0 && sample >= 0) {
      periods.push(index - previousCrossingIndex);
      previousCrossingIndex = index;
    }
    previousSample = sample;
  });
  periods.sort((left, right) => left - right);
  return sampleRate / (periods[Math.floor(periods.length / 2)] ?? Infinity);
};
