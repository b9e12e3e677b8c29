import type { BrowserContext, Request } from '@playwright/test';

/** Device and camera tokens are JWTs, whose header starts with `{"` in base64. */
const JWT_PATTERN = /eyJ[\w-]+\.[\w-]+/g;
const STREAM_TOKEN_PATTERN = /\/(?:live|replay)\/([^/]+)\/index\.m3u8/;
const SECRET_FIELDS = ['code', 'installationId', 'pushToken'];

/** Collects the codes and tokens that a test uses, in order to search logs for them. */
export class SecretMonitor {
  readonly secrets = new Set<string>();

  attach(context: BrowserContext): void {
    context.on('request', (request) => this.collectSecrets(request));
  }

  findLeaks(log: string): string[] {
    const leakedSecrets = [...this.secrets].filter((secret) =>
      log.includes(secret),
    );
    return [...leakedSecrets, ...(log.match(JWT_PATTERN) ?? [])];
  }

  private collectSecrets(request: Request): void {
    const streamToken = STREAM_TOKEN_PATTERN.exec(request.url())?.[1];
    if (streamToken) this.secrets.add(streamToken);

    const body: Record<string, unknown> = request.postDataJSON() ?? {};
    for (const field of SECRET_FIELDS) {
      if (typeof body[field] === 'string') this.secrets.add(body[field]);
    }
  }
}
