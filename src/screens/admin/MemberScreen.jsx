import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { accessSchema } from '@postreel/functions/domain/members/schemas';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { Text } from '../../components/Text';
import { showError, showToast } from '../../components/toasts';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectActiveMember } from '../../store/members/selectors';
import { selectUid } from '../../store/session/sessionSlice';
import { runRecordCommand } from '../../store/session/thunks';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { AccessFields } from './AccessFields';

const MemberForm = ({ member, navigation }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const ownUid = useSelector(selectUid);
  const { uid, displayName, role, sections, projectIds, reportActions } = member;
  const form = useValidatedForm({
    schema: accessSchema,
    defaultValues: { role, sections, projectIds, reportActions },
    onSubmit: async (values, access) => {
      await dispatch(runRecordCommand('updateMember', { uid, access }));
      navigation.goBack();
    },
  });

  const removeMember = async () => {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: 'They lose access at once. Their work and messages stay, shown as “Former member”.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(runRecordCommand('removeMember', { uid }));
      showToast(`${displayName} was removed`);
      navigation.goBack();
    }
  };

  return (
    <FormScreen form={form} title="Role and access" submitLabel="Save access">
      <View className="flex-row items-center gap-3">
        <Avatar uid={uid} size={56} />
        <Text variant="title" numberOfLines={2} className="flex-1">
          {displayName}
        </Text>
      </View>
      <AccessFields />
      {uid !== ownUid && (
        <Button
          variant="danger"
          label="Remove from studio"
          onPress={() => removeMember().catch(showError)}
        />
      )}
    </FormScreen>
  );
};

export const MemberScreen = ({ route, navigation }) => {
  const status = useCoreStatus('members');
  const member = useSelector(state => selectActiveMember(state, route.params.uid));
  return member ? (
    <MemberForm member={member} navigation={navigation} />
  ) : (
    <UnavailableScreen status={status} />
  );
};
