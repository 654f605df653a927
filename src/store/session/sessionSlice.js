import { createSlice } from '@reduxjs/toolkit';

const signedOutState = { isRestored: true, identity: null, notice: null };

function isNewer(document, stored) {
  return !stored || document.revision > stored.revision;
}

function storeAccount(state, account) {
  const { identity } = state;
  if (identity?.uid !== account.id || !isNewer(account, identity.account)) {
    return;
  }
  if (identity.account.orgId !== account.orgId) {
    state.notice = identity.member && !account.orgId ? 'left_organization' : null;
    identity.member = null;
  }
  identity.account = account;
}

function storeMember({ identity }, member) {
  const isOwnMember =
    member && identity?.uid === member.id && identity.account.orgId === member.orgId;
  if (isOwnMember && member.status === 'active' && isNewer(member, identity.member)) {
    identity.member = member;
  }
}

/** `identity` is `{ uid, sessionId, account, member }`, as the server last reported them. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...signedOutState, isRestored: false },
  reducers: {
    sessionStarted: (state, { payload }) => ({ ...signedOutState, identity: payload }),
    signedOut: () => signedOutState,
    sessionRevoked: (state, { payload }) =>
      state.identity?.sessionId === payload.sessionId
        ? { ...signedOutState, notice: 'revoked' }
        : state,
    accountReceived: (state, { payload }) => storeAccount(state, payload),
    memberReceived: (state, { payload }) => storeMember(state, payload),
    identityReceived: (state, { payload }) => {
      storeAccount(state, payload.account);
      storeMember(state, payload.member);
    },
  },
});

export const {
  sessionStarted,
  signedOut,
  sessionRevoked,
  accountReceived,
  memberReceived,
  identityReceived,
} = sessionSlice.actions;

export const selectIdentity = state => state.session.identity;
export const selectUid = state => selectIdentity(state)?.uid ?? null;
export const selectSessionId = state => selectIdentity(state)?.sessionId ?? null;
export const selectAccount = state => selectIdentity(state)?.account ?? null;
export const selectOrgId = state => selectAccount(state)?.orgId ?? null;
/** The user's member record without pending changes, which is what the security rules see. */
export const selectServerMember = state => selectIdentity(state)?.member ?? null;
/** Why the user is back at sign-in (`revoked`) or without a studio (`left_organization`). */
export const selectSessionNotice = state => state.session.notice;

/** `loading`, `signed_out`, `needs_name`, `needs_organization` or `ready`. */
export function selectSessionPhase(state) {
  const account = selectAccount(state);
  if (!account) {
    return state.session.isRestored ? 'signed_out' : 'loading';
  }
  if (!account.displayName) {
    return 'needs_name';
  }
  if (!account.orgId) {
    return 'needs_organization';
  }
  return selectServerMember(state) && state.sync.isReady ? 'ready' : 'loading';
}
