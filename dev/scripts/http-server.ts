import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface HttpServer {
  url: string;
  stop: () => Promise<void>;
}

/** Listens on loopback; `port` 0 selects an ephemeral port. */
export const startHttpServer = async (
  listener: RequestListener,
  port = 0,
): Promise<HttpServer> => {
  const server = createServer(listener).listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
