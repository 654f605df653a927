import { Router } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { HOST, PORTS, PROJECT_ID } from '../environment.js';

const PATH_PREFIXES = {
  auth: ['/identitytoolkit.googleapis.com', '/securetoken.googleapis.com'],
  firestore: ['/google.firestore.v1.Firestore', '/v1/projects'],
  functions: [`/${PROJECT_ID}`],
};

export const EMULATOR_PATHS = Object.values(PATH_PREFIXES).flat();

/** Serves the three emulators from the dev server's origin, where network conditions apply. */
export function createEmulatorProxy() {
  const proxies = Object.entries(PATH_PREFIXES).map(([name, pathFilter]) =>
    createProxyMiddleware({
      target: `http://${HOST}:${PORTS[name]}`,
      pathFilter,
      on: {
        // Otherwise the emulator keeps streaming to a listener whose page has gone.
        proxyReq: (proxyRequest, request, response) =>
          response.on('close', () => proxyRequest.destroy()),
      },
    }),
  );
  return Router().use(proxies);
}
