import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import { FORMER_MEMBER_NAME } from '@postreel/functions/domain/labels';
import { resolveMemberReferences } from '@postreel/functions/domain/members/references';
import { canCoordinate, hasSection, isAdmin } from '@postreel/functions/domain/permissions';
import { selectOrgId, selectServerMember } from '../session/sessionSlice';
import { SHALLOW_EQUAL_OPTIONS } from '../shallowEqualOptions';
import { selectPendingEntries } from '../sync/outboxSlice';
import { selectDocument, selectDocuments } from '../sync/selectors';

// Screens render once more after a sign-out or a removal, before they unmount.
const MEMBER_WITHOUT_ACCESS = {
  uid: null,
  displayName: '',
  role: 'member',
  sections: [],
  projectIds: [],
  reportActions: [],
};

/** The projects whose creation is still in the outbox. */
export const selectPendingProjectIds = createSelector(
  [selectPendingEntries],
  entries =>
    entries
      .flatMap(entry => entry.changes)
      .filter(change => change.collection === 'projects' && change.type === 'create')
      .map(change => change.id),
  SHALLOW_EQUAL_OPTIONS,
);

/** The signed-in member, with access to the projects that they created and have not sent yet. */
export const selectMember = createSelector(
  [selectServerMember, selectPendingProjectIds],
  (member, pendingProjectIds) => {
    if (!member) {
      return MEMBER_WITHOUT_ACCESS;
    }
    if (member.projectIds === 'all' || pendingProjectIds.length === 0) {
      return member;
    }
    return { ...member, projectIds: [...new Set([...member.projectIds, ...pendingProjectIds])] };
  },
);

export const selectCanCoordinate = state => canCoordinate(selectMember(state));
export const selectIsAdmin = state => isAdmin(selectMember(state));
export const selectHasSection = (state, section) => hasSection(selectMember(state), section);
export const selectOrganization = state =>
  selectDocument(state, 'organizations', selectOrgId(state));

export const selectActiveMembers = createSelector(
  [state => selectDocuments(state, 'members')],
  members =>
    sortBy(
      members.filter(member => member.status === 'active'),
      member => member.displayName.toLowerCase(),
    ),
);

/** Returns null for a member who was removed or is not loaded yet. */
export function selectActiveMember(state, uid) {
  const member = selectDocument(state, 'members', uid);
  return member?.status === 'active' ? member : null;
}

/** Empty until the member's record is loaded. */
export function getMemberName(member) {
  return member?.status === 'removed' ? FORMER_MEMBER_NAME : (member?.displayName ?? '');
}

export function selectMemberName(state, uid) {
  return getMemberName(selectDocument(state, 'members', uid));
}

/** The `summary` of an outbox entry, with the current names of its members. */
export function selectSummaryText(state, summary) {
  return summary && resolveMemberReferences(summary, uid => selectMemberName(state, uid));
}
