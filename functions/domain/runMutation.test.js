import {
  createProjectFixture,
  PROJECT_ID,
} from '../../tests/support/memory/createProjectFixture.js';
import { MAX_CHANGE_COUNT } from './runMutation.js';

test('refuses a mutation whose outcome would not fit one document', async () => {
  const fixture = await createProjectFixture();
  await fixture.addNode('episode', 'episode');
  fixture.server.storeDocuments(
    Array.from({ length: MAX_CHANGE_COUNT }, (_, index) => ({
      collection: 'checklistItems',
      document: { id: `item-${index}`, projectId: PROJECT_ID, nodeId: 'episode' },
    })),
  );
  await expect(fixture.applyMutation('deleteNode', { nodeId: 'episode' })).rejects.toMatchObject({
    code: 'limit',
  });
});
