import { selectServerGroups } from '../sync/selectors';

function listDeletedPhotoKeys(group, previousGroup = {}) {
  return group === previousGroup
    ? []
    : Object.values(previousGroup)
        .filter(message => group[message.id]?.deletedAt)
        .flatMap(message => message.photoKeys ?? []);
}

export function removeLocalPhotos({ services, logError }, photoKeys) {
  photoKeys.forEach(key =>
    services.files.removeFile(key).catch(error => logError(`Removing file ${key} failed`, error)),
  );
}

/** Removes a message's photos from this phone when its tombstone arrives. Returns a stop function. */
export function watchDeletedPhotos(engine) {
  return engine.watchState(
    state => selectServerGroups(state, 'messages'),
    (groups, previousGroups = {}) =>
      Object.entries(groups).forEach(([projectId, group]) =>
        removeLocalPhotos(engine, listDeletedPhotoKeys(group, previousGroups[projectId])),
      ),
  );
}
