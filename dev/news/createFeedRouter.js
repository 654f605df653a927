import { Router } from 'express';
import { renderFeed } from './renderFeed.js';
import { PUBLISHERS } from './stories.js';

const OVERSIZED_BYTE_COUNT = 5 * 1024 * 1024;

/** Serves each publisher's feed and stories, and four feeds that fail in different ways. */
export function createFeedRouter() {
  const router = Router()
    .get('/failing', (request, response) => response.sendStatus(503))
    .get('/malformed', (request, response) => response.send('<html>Subscribe to read</html>'))
    .get('/slow', (request, response) => response.type('xml').write('<rss>'))
    .get('/oversized', (request, response) => response.send(' '.repeat(OVERSIZED_BYTE_COUNT)));
  Object.entries(PUBLISHERS).forEach(([name, publisher]) => {
    router.get(`/${name}`, (request, response) => {
      const baseUrl = `http://${request.host}${request.baseUrl}/${name}`;
      response.type('xml').send(renderFeed(publisher, baseUrl));
    });
    publisher.stories.forEach(([, title, description], index) =>
      router.get(`/${name}/${index}`, (request, response) =>
        response.type('text').send(`${title}\n\n${description}`),
      ),
    );
  });
  return router;
}
