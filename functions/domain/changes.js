import { OWNER_FIELDS } from './collections.js';
import { NO_PROJECT } from './permissions.js';

function buildChange(type, collection, { id, projectId = NO_PROJECT }, fields) {
  return { type, collection, id, projectId, fields };
}

/** `document` needs an `id`, and a `projectId` if it belongs to a project. */
export function buildCreate(collection, document) {
  return buildChange('create', collection, document, document);
}

export function buildUpdate(collection, document, fields) {
  return buildChange('update', collection, document, fields);
}

/** Creates the document, or updates it if it exists. */
export function buildUpsert(collection, document) {
  return buildChange('upsert', collection, document, document);
}

export function buildDelete(collection, document) {
  return buildChange('delete', collection, document, {});
}

export function isLiveDocument(document) {
  return Boolean(document) && !document.deletedAt;
}

/**
 * Returns the document that results from `change`. A deletion leaves a tombstone without content,
 * which tells phones that were offline to drop their copy.
 */
export function applyChange(current, change, { orgId, now }) {
  const metadata = {
    id: change.id,
    orgId,
    projectId: change.projectId,
    createdAt: isLiveDocument(current) ? current.createdAt : now,
    updatedAt: now,
    revision: (current?.revision ?? 0) + 1,
  };
  if (change.type === 'delete') {
    const ownerField = OWNER_FIELDS[change.collection];
    const owner = ownerField ? { [ownerField]: current[ownerField] } : {};
    return { ...owner, ...metadata, deletedAt: now };
  }
  return { ...(isLiveDocument(current) ? current : {}), ...change.fields, ...metadata };
}
