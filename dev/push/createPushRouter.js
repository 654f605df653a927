import express, { Router } from 'express';

/** Keeps the sends of `createRecordingPushGateway`, and lists them newest first. */
export function createPushRouter() {
  const pushes = [];
  return Router()
    .get('/', (request, response) => response.json(pushes))
    .post('/', express.json(), (request, response) => {
      pushes.unshift(request.body);
      response.sendStatus(204);
    });
}
