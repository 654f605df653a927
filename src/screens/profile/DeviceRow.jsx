import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { showError } from '../../components/toasts';
import { selectToday } from '../../store/clock/clockSlice';
import { runCommand } from '../../store/session/callFunction';
import { selectSessionId } from '../../store/session/sessionSlice';
import { formatInstant } from '../../utils/formatInstant';

export const DeviceRow = ({ session }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const today = useSelector(selectToday);
  const isCurrent = useSelector(selectSessionId) === session.id;
  const deviceName = session.deviceName || 'Unknown device';

  const signOutDevice = async () => {
    if (
      await confirm({
        title: `Sign out ${deviceName}?`,
        message: 'It will need a new code to sign in.',
        confirmLabel: 'Sign out',
        isDestructive: true,
      })
    ) {
      await dispatch(runCommand('signOutDevice', { sessionId: session.id })).catch(showError);
    }
  };

  return (
    <Row
      title={deviceName}
      subtitle={`Last used: ${formatInstant(session.lastUsedAt, today)}`}
      leading={<IconTile icon="smartphone" tone={isCurrent ? 'success' : 'neutral'} />}
      trailing={
        isCurrent ? (
          <Pill label="This phone" tone="success" />
        ) : (
          <Button
            variant="link"
            label="Sign out"
            accessibilityLabel={`Sign out ${deviceName}`}
            onPress={signOutDevice}
          />
        )
      }
    />
  );
};
