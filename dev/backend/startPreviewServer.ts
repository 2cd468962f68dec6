import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';

import express from 'express';
import { createProxyServer } from 'httpxy';

/** The preview's `EXPO_PUBLIC_API_URL`. On one origin, the server needs no CORS. */
export const PREVIEW_API_PATH = '/api';

interface PreviewServer {
  url: string;
  stop: () => void;
}

/** The preview's files come from an exported build or from Metro. */
type PreviewSource = { directory: string } | { metroUrl: string };

/** Serves the browser preview, with the API under `PREVIEW_API_PATH`. */
export async function startPreviewServer(
  port: number,
  apiUrl: string,
  source: PreviewSource,
): Promise<PreviewServer> {
  /** Removes the API prefix from `request.url`, and returns the request's upstream address. */
  function routeRequest(request: IncomingMessage): { target: string } {
    if (request.url?.startsWith(`${PREVIEW_API_PATH}/`)) {
      request.url = request.url.slice(PREVIEW_API_PATH.length);
      return { target: apiUrl };
    }
    return { target: 'metroUrl' in source ? source.metroUrl : apiUrl };
  }

  const proxy = createProxyServer();
  const app = express();
  if ('directory' in source) {
    app.use(express.static(source.directory));
  }
  app.use((request, response) =>
    proxy.web(request, response, routeRequest(request)).catch(() => response.destroy()),
  );

  const server = app.listen(port, '127.0.0.1');
  server.on('upgrade', (request, socket: Socket, head) =>
    proxy.ws(request, socket, routeRequest(request), head).catch(() => socket.destroy()),
  );
  await once(server, 'listening');
  return { url: `http://localhost:${port}`, stop: () => server.close().closeAllConnections() };
}
