import { keepListening } from '../sync/subscriptions/keepListening';
import { accountReceived, memberReceived, sessionRevoked } from './sessionSlice';
import { refreshIdentity } from './thunks';

/** Open listeners are not told of lost access, so the documents that grant it are watched. */
export function watchSession({ store, backend }, { uid, sessionId, orgId }) {
  const revokeSession = () => store.dispatch(sessionRevoked({ sessionId }));

  function watchDocument(collection, id, onDocument) {
    const handleDocument = document => (document ? onDocument(document) : revokeSession());
    return keepListening(onError =>
      backend.subscribeToDocument({ uid, orgId }, { collection, id }, handleDocument, () => {
        store.dispatch(refreshIdentity());
        onError();
      }),
    );
  }

  const stopFunctions = [
    backend.subscribeToUid(signedInUid => signedInUid !== uid && revokeSession()),
    watchDocument('sessions', sessionId, () => {}),
    watchDocument('accounts', uid, account => store.dispatch(accountReceived(account))),
    ...(orgId
      ? [watchDocument('members', uid, member => store.dispatch(memberReceived(member)))]
      : []),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
