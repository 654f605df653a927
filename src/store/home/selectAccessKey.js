import { createSelector } from '@reduxjs/toolkit';
import { selectOrgId, selectServerMember } from '../session/sessionSlice';

/** A string that changes with the user, the organization or what the user may read. */
export const selectAccessKey = createSelector([selectOrgId, selectServerMember], (orgId, member) =>
  JSON.stringify([orgId, member?.uid, member?.role, member?.sections, member?.projectIds]),
);
