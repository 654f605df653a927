import express, { Router } from 'express';

function getDeviceId(request) {
  return request.headers.cookie?.match(/deviceId=([\w-]+)/)?.[1];
}

/**
 * Network conditions per browser, identified by its `deviceId` cookie. `mode` is `online`,
 * `offline` (connections fail) or `hung` (they never answer); `latencyMs` delays each request.
 */
export function createNetworkSimulator() {
  const conditionsByDeviceId = new Map();
  const openResponses = new Set();

  function applyConditions(request, response, next) {
    const { mode = 'online', latencyMs = 0 } = conditionsByDeviceId.get(getDeviceId(request)) ?? {};
    if (mode === 'offline') {
      response.destroy();
      return;
    }
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
    if (mode === 'online') {
      setTimeout(next, latencyMs);
    }
  }

  const router = Router().put('/', express.json(), (request, response) => {
    const deviceId = getDeviceId(request);
    const previousMode = conditionsByDeviceId.get(deviceId)?.mode ?? 'online';
    conditionsByDeviceId.set(deviceId, request.body);
    if (request.body.mode !== previousMode) {
      [...openResponses]
        .filter(({ req }) => getDeviceId(req) === deviceId)
        .forEach(open => open.destroy());
    }
    response.sendStatus(204);
  });

  return { applyConditions, router };
}
