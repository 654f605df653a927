import fs from 'node:fs';
import path from 'node:path';
import express, { Router } from 'express';
import { computeSignature } from './signature.js';

const MAX_OBJECT_SIZE = '100mb';

function getKey(request) {
  return request.path.slice(1);
}

function checkSignature(request, response, next) {
  const { expiresAt, signedHeaders = '', signature } = request.query;
  const headerNames = String(signedHeaders).split(';').filter(Boolean);
  const expectedSignature = computeSignature({
    method: request.method,
    key: getKey(request),
    expiresAt,
    headerEntries: headerNames.map(name => [name, request.get(name)]),
  });
  if (signature === expectedSignature && Date.now() < Number(expiresAt)) {
    next();
  } else {
    response.sendStatus(403);
  }
}

/** Serves the URLs that `createDiskMediaStore` signs, from files in `mediaDirectory`. */
export function createMediaRouter(mediaDirectory) {
  fs.mkdirSync(mediaDirectory, { recursive: true });

  function getPaths(request) {
    const basePath = path.join(mediaDirectory, encodeURIComponent(getKey(request)));
    return { contentPath: `${basePath}.content`, typePath: `${basePath}.type` };
  }

  function sendObject(request, response) {
    const { contentPath, typePath } = getPaths(request);
    if (!fs.existsSync(contentPath)) {
      response.sendStatus(404);
      return;
    }
    response.setHeader('Content-Type', fs.readFileSync(typePath, 'utf8'));
    response.send(fs.readFileSync(contentPath));
  }

  function storeObject(request, response) {
    const { contentPath, typePath } = getPaths(request);
    if (request.get('If-None-Match') === '*' && fs.existsSync(contentPath)) {
      response.sendStatus(412);
      return;
    }
    fs.writeFileSync(typePath, request.get('Content-Type'));
    fs.writeFileSync(contentPath, request.body);
    response.sendStatus(200);
  }

  function removeObject(request, response) {
    Object.values(getPaths(request)).forEach(filePath => fs.rmSync(filePath, { force: true }));
    response.sendStatus(204);
  }

  return Router()
    .use(checkSignature)
    .get('/*key', sendObject)
    .put('/*key', express.raw({ type: () => true, limit: MAX_OBJECT_SIZE }), storeObject)
    .delete('/*key', removeObject);
}
