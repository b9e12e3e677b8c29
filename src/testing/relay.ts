import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { httpClient } from '@/api/client';

export interface RecordedRequest {
  /** For example `GET /cameras/camera-1/status`. */
  route: string;
  params: Record<string, unknown>;
  data: unknown;
  authorization: unknown;
}

export type Reply =
  | { status?: number; data?: unknown; contentType?: string }
  | 'network'
  | 'timeout';
type Handler = Reply | ((request: RecordedRequest) => Reply | Promise<Reply>);

export const JPEG_REPLY: Reply = {
  data: new ArrayBuffer(4),
  contentType: 'image/jpeg',
};

export const buildErrorReply = (status: number, code: string): Reply => ({
  status,
  data: { code, message: code },
});

/** Answers the HTTP client's requests. A route without a handler fails like a lost network. */
export const mockRelay = () => {
  const handlers = new Map<string, Handler>();
  const requests: RecordedRequest[] = [];

  httpClient.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      data:
        typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
      authorization: config.headers.Authorization,
    };
    requests.push(request);
    const handler = handlers.get(request.route) ?? 'network';
    const reply =
      typeof handler === 'function' ? await handler(request) : handler;
    if (reply === 'network')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (reply === 'timeout')
      throw new AxiosError('Timeout', AxiosError.ETIMEDOUT);
    const { status = 200, data = '', contentType = 'application/json' } = reply;
    return {
      status,
      statusText: '',
      data,
      headers: { 'content-type': contentType },
      config,
    };
  };

  return {
    requests,
    on: (route: string, handler: Handler) => void handlers.set(route, handler),
    getRequests: (route: string) =>
      requests.filter((request) => request.route === route),
  };
};

export type MockRelay = ReturnType<typeof mockRelay>;

/** A reply that the test releases with `resolve`. */
export const deferReply = () => {
  let resolve: (reply: Reply) => void = () => {};
  const promise = new Promise<Reply>((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { handler: () => promise, resolve };
};
