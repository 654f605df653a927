import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatDate } from '@postreel/functions/domain/format';
import { formatInviteMessage } from '@postreel/functions/domain/members/formatInviteMessage';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { Text } from '../../components/Text';
import { showError } from '../../components/toasts';
import { useServices } from '../../services/ServicesContext';
import { getLocalDate, selectToday } from '../../store/clock/clockSlice';
import { selectOrganization } from '../../store/members/selectors';
import { runCommand } from '../../store/session/callFunction';
import { describeAccess } from './describeAccess';

export const InviteCard = ({ invite: { code, email, access, expiresAt }, onRevoked }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { share } = useServices();
  const today = useSelector(selectToday);
  const organizationName = useSelector(selectOrganization)?.name;

  const revokeInvite = async () => {
    if (
      await confirm({
        title: `Revoke ${code}?`,
        message: 'Nobody will be able to join with this code.',
        confirmLabel: 'Revoke',
        isDestructive: true,
      })
    ) {
      await dispatch(runCommand('revokeInvite', { code }));
      onRevoked();
    }
  };

  return (
    <Card className="flex-row items-center py-3 pl-3.5 pr-1">
      <View className="flex-1 gap-0.5">
        <Text variant="title" selectable className="tracking-[2px]">
          {code}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {describeAccess(access)}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={3}>
          {[email, `Expires ${formatDate(getLocalDate(expiresAt), today)}`]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </View>
      <IconButton
        icon="share"
        color="primary"
        label={`Share ${code}`}
        onPress={() =>
          share.shareText(formatInviteMessage({ code, organizationName })).catch(showError)
        }
      />
      <IconButton
        icon="delete-outline"
        color="muted"
        label={`Revoke ${code}`}
        onPress={() => revokeInvite().catch(showError)}
      />
    </Card>
  );
};
