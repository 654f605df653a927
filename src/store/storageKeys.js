/** Raise this with a migration whenever the shape of a stored value changes. See docs/data.md. */
export const FORMAT_VERSION = 1;

const ROOT = `v${FORMAT_VERSION}/`;

export const SESSION_KEY = `${ROOT}session`;
export const CLOCK_KEY = `${ROOT}clock`;

export function getUserPrefix(uid) {
  return `${ROOT}users/${uid}/`;
}

/** `area` is `cache`, `outbox` or `local`. */
export function getAreaPrefix({ uid, orgId }, area) {
  return `${getUserPrefix(uid)}${orgId}/${area}/`;
}
