import { hasProject } from '../permissions.js';

const KEY_PATTERN =
  /^(\w+)\/(?:projects\/([\w-]{1,128})|(support|avatars|reports))\/(\w+)\/[A-Za-z0-9]{1,40}$/;

/** The start of the keys that `member` uploads. `area` is `projects`, `support` or `avatars`. */
export function getMediaKeyPrefix({ orgId, uid }, area, projectId) {
  return [orgId, area, projectId, uid].filter(Boolean).join('/');
}

/** Returns `{ orgId, area, projectId, uid }`, or null if `key` is not a media key. */
export function parseMediaKey(key) {
  const match = KEY_PATTERN.exec(key);
  if (!match) {
    return null;
  }
  const [, orgId, projectId = null, area = 'projects', uid] = match;
  return { orgId, area, projectId, uid };
}

/** False for a report, whose own command rechecks the projects and sections that it covers. */
export function canReadMedia(member, key) {
  const media = parseMediaKey(key);
  if (!media || media.orgId !== member.orgId) {
    return false;
  }
  switch (media.area) {
    case 'projects':
      return hasProject(member, media.projectId);
    case 'avatars':
      return true;
    case 'support':
      return media.uid === member.uid;
    default:
      return false;
  }
}

export function canWriteMedia(member, key) {
  return canReadMedia(member, key) && parseMediaKey(key).uid === member.uid;
}

export function isOwnMediaKey(member, key, area) {
  return canWriteMedia(member, key) && parseMediaKey(key).area === area;
}
