import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '@postreel/functions/domain/format';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { showError } from '../../components/toasts';
import { runIdentityCommand, runSignOutCommand, signOut } from '../../store/session/thunks';
import { isSilentEntry, selectEntries } from '../../store/sync/outboxSlice';

/** The actions that end a session or a membership. Each asks first, and warns of unsent changes. */
export function useAccountActions() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const unsavedCount = useSelector(
    state => selectEntries(state).filter(entry => !isSilentEntry(entry)).length,
  );
  const warning =
    unsavedCount > 0
      ? `You have ${formatCount(unsavedCount, 'unsent change')}, which will be lost. `
      : '';

  async function runIfConfirmed({ title, message, confirmLabel }, thunk) {
    if (await confirm({ title, message: warning + message, confirmLabel, isDestructive: true })) {
      await dispatch(thunk).catch(showError);
    }
  }

  return {
    requestSignOut: () =>
      runIfConfirmed(
        {
          title: 'Sign out?',
          message: 'Your studio’s data will be removed from this phone.',
          confirmLabel: 'Sign out',
        },
        signOut(),
      ),
    requestSignOutEverywhere: () =>
      runIfConfirmed(
        {
          title: 'Sign out everywhere?',
          message: 'Every device, this one included, will need a new code to sign in.',
          confirmLabel: 'Sign out everywhere',
        },
        runSignOutCommand('signOutEverywhere'),
      ),
    requestLeave: () =>
      runIfConfirmed(
        {
          title: 'Leave this studio?',
          message:
            'Your work stays with the studio, and you’ll need a new invite to return. If you are its only member, nobody can open it again.',
          confirmLabel: 'Leave studio',
        },
        runIdentityCommand('leaveOrganization'),
      ),
    requestDeletion: () =>
      runIfConfirmed(
        {
          title: 'Delete your account?',
          message:
            'Your sign-in, name, photo and support requests are removed for good. Your work stays with the studio as “Former member”.',
          confirmLabel: 'Delete my account',
        },
        runSignOutCommand('deleteAccount'),
      ),
  };
}
