// An activity summary is never rewritten, so it names a member by uid. The name is resolved on
// display, and is gone once the member deletes their account.

const REFERENCE_PATTERN = /<@([\w-]+)>/g;

export function formatMemberReference(uid) {
  return `<@${uid}>`;
}

/** Replaces each member reference in `summary` with `getName(uid)`. */
export function resolveMemberReferences(summary, getName) {
  return summary.replace(REFERENCE_PATTERN, (reference, uid) => getName(uid));
}
