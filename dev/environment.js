import path from 'node:path';

export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-postreel';
export const REGION = 'asia-south1';
export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data');

/** `POSTREEL_PORT_BASE` moves every port, so that several backends can run side by side. */
const portBase = Number(process.env.POSTREEL_PORT_BASE ?? 9300);

export const PORTS = {
  web: portBase,
  auth: portBase + 1,
  firestore: portBase + 2,
  firestoreWebsocket: portBase + 3,
  functions: portBase + 4,
  hub: portBase + 5,
  logging: portBase + 6,
  eventarc: portBase + 7,
  tasks: portBase + 8,
  smtp: portBase + 9,
};

export const WEB_ORIGIN = `http://${HOST}:${PORTS.web}`;
