import type { BrowserContext } from '@playwright/test';

/** What Chromium logs while the relay is stopped or the phone has no network. */
export const CONNECTION_ERROR = /net::ERR_|WebSocket connection/;

/** A player's last request can arrive after its live session has ended. */
export const ENDED_LIVE_STREAM_ERROR = /status of 404.*\/live\//;

/** FlashList's sticky headers always ask for the native driver, which only a browser lacks. */
const NATIVE_DRIVER_WARNING = /^Animated: `useNativeDriver` is not supported/;

/** Collects the console messages of `messageTypes` and the uncaught exceptions of a test's phones. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns = [NATIVE_DRIVER_WARNING];

  constructor(private readonly messageTypes: string[]) {}

  attach(context: BrowserContext): void {
    context.on('console', (message) => {
      if (this.messageTypes.includes(message.type())) {
        this.messages.push(`${message.text()} (${message.location().url})`);
      }
    });
    context.on('weberror', (webError) => {
      this.messages.push(webError.error().stack ?? String(webError.error()));
    });
  }

  allow(pattern: RegExp): void {
    this.allowedPatterns.push(pattern);
  }

  getUnexpectedMessages(): string[] {
    return this.messages.filter(
      (message) =>
        !this.allowedPatterns.some((pattern) => pattern.test(message)),
    );
  }
}
