import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const BUILD_DIRECTORY = 'dev/dist';
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

export function buildPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--dev', '--no-minify'], {
    cwd: 'dev',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves the last build on a free loopback port. */
export async function servePreview() {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(BUILD_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (bytes) => response.writeHead(200, { 'Content-Type': contentType }).end(bytes),
      () => response.writeHead(404).end(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stopServer: () => server.close() };
}
