import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { extname, join } from 'node:path';
import sirv from 'sirv';

const HEADERS = {
  // The page carries its own, stricter policy. This one binds its workers, and forbids framing.
  'Content-Security-Policy':
    "default-src 'self' blob: data: 'unsafe-inline' 'wasm-unsafe-eval'; frame-ancestors 'none'",
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Permissions-Policy': 'camera=(self), microphone=(), geolocation=()',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'no-cache',
};

export interface AppServer {
  url: string;
  close(): Promise<void>;
}

function appHandler(folder: string): RequestListener {
  // `dev` looks at the disk on each request, so a rebuild needs no restart.
  const files = sirv(folder, { dev: true, etag: true });

  return (request, response) => {
    for (const [name, value] of Object.entries(HEADERS)) response.setHeader(name, value);
    const notFound = (): void => void response.writeHead(404).end('Not found');

    files(request, response, () => {
      if (extname(request.url?.split('?')[0] ?? '')) return notFound();
      readFile(join(folder, 'index.html'), 'utf8').then((page) => {
        response.writeHead(200, { 'Content-Type': 'text/html;charset=utf-8' });
        // The page would guess its base from the address, and guess wrong at an unknown one.
        response.end(page.replace('<base />', '<base href="/" />'));
      }, notFound);
    });
  };
}

async function listen(handler: RequestListener, port: number, host: string): Promise<Server> {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return server;
}

async function stop(server: Server): Promise<void> {
  server.close().closeAllConnections();
  await once(server, 'close');
}

/** Serves the built browser app in `folder`, on loopback only. Port 0 takes any free one. */
export async function serveApp(folder: string, port: number): Promise<AppServer> {
  const handler = appHandler(folder);
  const servers: Server[] = [];
  const close = async (): Promise<void> => void (await Promise.all(servers.map(stop)));

  try {
    const first = await listen(handler, port, '127.0.0.1');
    servers.push(first);
    const boundPort = (first.address() as AddressInfo).port;
    // `localhost` names both addresses, and whatever answered at either could read the vault.
    await listen(handler, boundPort, '::1').then(
      (second) => servers.push(second),
      (error: NodeJS.ErrnoException) => {
        if (error.code !== 'EADDRNOTAVAIL' && error.code !== 'EAFNOSUPPORT') throw error;
      },
    );
    return { url: `http://localhost:${boundPort}`, close };
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${port} is in use. If the vault is already running, open http://localhost:${port}. ` +
        'Otherwise free the port: a browser keeps a separate vault for each address.',
      { cause: error },
    );
  }
}
