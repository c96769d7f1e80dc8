import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Reply {
  status?: number;
  body?: unknown;
}

export interface Route {
  /** Matched against `METHOD /path`. Its groups become `parameters`. */
  pattern: RegExp;
  handleRequest(request: { parameters: string[]; bearerToken: string; body: string }): Reply | Promise<Reply>;
}

const RESPONSE_HEADERS = {
  'Content-Type': 'application/json',
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Content-Type',
};

async function routeRequest(routes: Route[], request: IncomingMessage): Promise<Reply> {
  if (request.method === 'OPTIONS') return {};
  const [path] = (request.url ?? '').split('?');
  const bearerToken = request.headers.authorization?.replace('Bearer ', '') ?? '';

  for (const { pattern, handleRequest } of routes) {
    const match = pattern.exec(`${request.method} ${path}`);
    if (match) return handleRequest({ parameters: match.slice(1), bearerToken, body: await text(request) });
  }
  return { status: 404 };
}

/** Listens on a free loopback port, and resolves to the server's URL. */
export async function startJsonServer(routes: Route[]): Promise<string> {
  const server = createServer(async (request, response) => {
    const reply = await routeRequest(routes, request).catch((error): Reply => ({ status: 500, body: String(error) }));
    response.writeHead(reply.status ?? 200, RESPONSE_HEADERS).end(JSON.stringify(reply.body ?? {}));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
