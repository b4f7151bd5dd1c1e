import type {AddressInfo, Socket} from 'node:net';
import {join} from 'node:path';
import {serveBuiltPreview} from '@midmar/dev/preview';
import type {BrowserContext} from '@playwright/test';

/** One phone's own way to the server, which a test can cut. */
export const connect = async (
  context: BrowserContext,
  apiUrl: string,
  headers?: Record<string, string>,
) => {
  const folder = process.env.E2E_PREVIEW_DIR as string;
  const preview = await serveBuiltPreview(folder, apiUrl, headers);
  const {port} = preview.httpServer.address() as AddressInfo;
  const url = `http://127.0.0.1:${port}`;
  const sockets = new Set<Socket>();
  let isCut = false;

  preview.httpServer.on('connection', (socket: Socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    if (isCut) {
      socket.destroy();
    }
  });

  const cut = async () => {
    // An installed app starts with no network, so a reload must too.
    await context.route(
      ({pathname}) => !pathname.startsWith('/api/'),
      route => {
        const {pathname} = new URL(route.request().url());
        const file = pathname.startsWith('/assets/') ? pathname : 'index.html';
        return route.fulfill({path: join(folder, file)});
      },
    );
    // Chromium takes a page served this way for a public one, which must ask to reach loopback.
    await context.grantPermissions(['local-network-access'], {origin: url});
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  };

  return {
    url,
    /** The phone knows that it has no network. */
    goOffline: async () => {
      await cut();
      await context.setOffline(true);
    },
    /** The phone has a network, but reaches no server on it. */
    loseServer: cut,
    goOnline: async () => {
      isCut = false;
      await context.setOffline(false);
    },
    close: () => preview.close(),
  };
};
