import type { BrowserContext } from '@playwright/test';

/** Collects the console errors and uncaught exceptions of a test's phones. */
export class ConsoleMonitor {
  private readonly messages: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  attach(context: BrowserContext): void {
    context.on('console', (message) => {
      if (message.type() === 'error') {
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
