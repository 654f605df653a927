import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { sortBy } from '@postreel/functions/domain/arrays';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { getErrorMessage } from '../../store/errors';
import { selectIsAppLockEnabled, setAppLockEnabled } from '../../store/session/appLock';
import { selectDocuments } from '../../store/sync/selectors';
import { useSubscription } from '../../store/sync/useSubscription';
import { DeviceRow } from './DeviceRow';
import { useAccountActions } from './useAccountActions';

export const SecurityScreen = () => {
  const dispatch = useDispatch();
  const status = useSubscription({ collection: 'sessions', mode: 'snapshot' });
  const sessions = useSelector(state => selectDocuments(state, 'sessions'));
  const isAppLockEnabled = useSelector(selectIsAppLockEnabled);
  const [lockError, setLockError] = useState(null);
  const { requestSignOutEverywhere, requestDeletion } = useAccountActions();

  const changeAppLock = isEnabled => {
    setLockError(null);
    dispatch(setAppLockEnabled(isEnabled)).catch(setLockError);
  };

  return (
    <Screen title="Security">
      <ScrollContent gap={8}>
        <RowGroup>
          <SwitchRow
            title="App lock"
            subtitle="At launch and after a minute away"
            leading={<IconTile icon="lock" />}
            value={isAppLockEnabled}
            onChange={changeAppLock}
          />
        </RowGroup>
        {lockError && <Notice tone="warning" message={getErrorMessage(lockError)} />}
        <SectionHeader title="Signed-in devices" />
        {sessions.length > 0 ? (
          <RowGroup>
            {sortBy(sessions, session => session.lastUsedAt, 'desc').map(session => (
              <DeviceRow key={session.id} session={session} />
            ))}
          </RowGroup>
        ) : (
          <Placeholder
            status={status}
            icon="smartphone"
            title="No devices"
            message="Phones that you sign in on appear here."
          />
        )}
        <Button
          variant="secondary"
          icon="logout"
          label="Sign out everywhere"
          className="mt-1"
          onPress={requestSignOutEverywhere}
        />
        <SectionHeader title="Account" />
        <RowGroup>
          <Row
            title="Delete my account"
            titleColor="on-danger"
            subtitle="Removes your sign-in and personal details"
            leading={<IconTile icon="delete-forever" tone="danger" />}
            onPress={requestDeletion}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};
