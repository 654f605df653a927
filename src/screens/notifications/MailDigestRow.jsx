import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { IconTile } from '../../components/IconTile';
import { SwitchRow } from '../../components/SwitchRow';
import { showError } from '../../components/toasts';
import { selectAccount } from '../../store/session/sessionSlice';
import { runIdentityCommand } from '../../store/session/thunks';

/** A row for a `RowGroup`. */
export const MailDigestRow = () => {
  const dispatch = useDispatch();
  const isSavedOn = useSelector(state => selectAccount(state)?.isMailDigestEnabled !== false);
  const [pendingValue, setPendingValue] = useState(null);

  const handleChange = async isEnabled => {
    setPendingValue(isEnabled);
    await dispatch(runIdentityCommand('setMailDigest', { isEnabled })).catch(showError);
    setPendingValue(null);
  };

  return (
    <SwitchRow
      title="Mail me what I miss"
      subtitle="Notifications unread after 5 minutes"
      leading={<IconTile icon="mail-outline" />}
      value={pendingValue ?? isSavedOn}
      isDisabled={pendingValue !== null}
      onChange={handleChange}
    />
  );
};
