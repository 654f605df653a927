import { once } from 'node:events';
import { HOST } from '../../../dev/environment.js';

/** Starts the `net` or `http` `server` on a free port until the test ends. Returns `host:port`. */
export async function startLoopbackServer(server, { onTestFinished }) {
  const sockets = new Set();
  server.on('connection', socket => sockets.add(socket.on('error', () => {})));
  await once(server.listen(0, HOST), 'listening');
  onTestFinished(() => {
    sockets.forEach(socket => socket.destroy());
    server.close();
  });
  return `${HOST}:${server.address().port}`;
}
