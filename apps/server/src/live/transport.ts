import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import { WebSocketServer } from 'ws';
import { bearerToken } from '../auth/sessions';
import { signedOut } from '../refused';
import type { Services } from '../services';
import { Connection } from './connection';
import type { Hub } from './hub';

const MOST_MESSAGE_BYTES = 32 * 1024;

/** Accepts WebSockets at `/hub`. One without a token can join only public groups. */
export function serveHub(app: FastifyInstance, { sessions, log }: Services, hub: Hub): void {
  // Frames are built once for a whole group, which compression would undo.
  const webSockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    perMessageDeflate: false,
    maxPayload: MOST_MESSAGE_BYTES,
  });

  // The ids are never looked up, so the socket may open on any process.
  app.post('/hub/negotiate', { schema: { hide: true } }, async (request) => {
    const token = bearerToken(request.headers.authorization);
    if (token && !(await sessions.find(token))) throw signedOut();
    return {
      negotiateVersion: 1,
      connectionId: randomUUID(),
      connectionToken: randomUUID(),
      availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
    };
  });

  async function upgrade(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    const [path, query] = (request.url ?? '').split('?');
    if (path !== '/hub') return turnAway(socket, '404 Not Found');
    // Browsers cannot set headers on a WebSocket.
    const token = bearerToken(request.headers.authorization) ?? new URLSearchParams(query).get('access_token');
    const session = token ? await sessions.find(token) : null;
    if (token && !session) return turnAway(socket, '401 Unauthorized');

    webSockets.handleUpgrade(request, socket, head, (webSocket) => {
      const connection = new Connection(webSocket, socket, session);
      hub.opened(connection);
      webSocket.on('message', (data) => hub.received(connection, data.toString()));
      webSocket.on('close', () => hub.closed(connection));
      webSocket.on('error', () => connection.drop());
    });
  }

  app.server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    upgrade(request, socket, head).catch((error: unknown) => {
      log.error({ err: error }, 'Could not open a hub connection');
      turnAway(socket, '503 Service Unavailable');
    });
  });
}

function turnAway(socket: Duplex, status: string): void {
  socket.end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`, () => socket.destroy());
}
