import express, { Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

const SERVER_PATH_PATTERN = /^\/(api|admin|pay)(\/|$)/;

function createPreviewRouter() {
  return Router().use((req, _res, next) => {
    next(SERVER_PATH_PATTERN.test(req.path) ? 'router' : undefined);
  });
}

/** Serves an exported preview from `directory`, with index.html for the app's deep links. */
export function createStaticPreviewRoutes(directory) {
  return createPreviewRouter()
    .use(express.static(directory))
    .get('/{*path}', (_req, res) => res.sendFile('index.html', { root: directory }));
}

/** Forwards the preview's requests and WebSockets to Metro, so that the API is same-origin. */
export function createPreviewProxy(previewUrl, httpServer) {
  const proxy = createProxyMiddleware({ target: previewUrl });
  const sockets = new Set();
  httpServer.on('upgrade', (req, socket, head) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    proxy.upgrade(req, socket, head);
  });
  return {
    router: createPreviewRouter().use(proxy),
    close: () => sockets.forEach((socket) => socket.destroy()),
  };
}
