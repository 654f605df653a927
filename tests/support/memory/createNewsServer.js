import { DIGEST_ID } from '../../../functions/domain/news/items.js';
import { buildNewsItem } from '../news.js';
import { createMemoryServer } from './createMemoryServer.js';

/** A memory server with an admin, the news item `local`, and a current digest. */
export async function createNewsServer() {
  const server = createMemoryServer();
  const admin = await server.addMember({ role: 'admin' });
  const item = buildNewsItem();
  await server.writeDocument('newsItems', item);
  await server.writeDocument('newsItems', {
    id: DIGEST_ID,
    isDigest: true,
    refreshedAt: Date.now(),
    headlines: [item],
  });
  return { server, admin, item };
}
