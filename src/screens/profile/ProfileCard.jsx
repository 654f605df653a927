import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ROLE_LABELS } from '@postreel/functions/domain/labels';
import { getMediaKeyPrefix } from '@postreel/functions/domain/media/keys';
import { displayNameSchema } from '@postreel/functions/domain/members/schemas';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { TextFormSheet } from '../../components/form/TextFormSheet';
import { IconButton } from '../../components/IconButton';
import { usePhotoPicker } from '../../components/media/usePhotoPicker';
import { Pill } from '../../components/Pill';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { Text } from '../../components/Text';
import { showError, showToast } from '../../components/toasts';
import { selectMember } from '../../store/members/selectors';
import { setProfilePhoto } from '../../store/members/setProfilePhoto';
import { selectAccount } from '../../store/session/sessionSlice';
import { runIdentityCommand } from '../../store/session/thunks';

export const ProfileCard = () => {
  const dispatch = useDispatch();
  const member = useSelector(selectMember);
  const email = useSelector(selectAccount)?.email;
  const photoPicker = usePhotoPicker({ keyPrefix: getMediaKeyPrefix(member, 'avatars') });
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const changePhoto = async () => {
    const [photoKey] = await photoPicker.pickPhotos();
    if (photoKey) {
      await dispatch(setProfilePhoto(photoKey)).then(() => showToast('Photo updated'), showError);
    }
  };

  const actions = [
    { label: 'Change name', icon: 'badge', onPress: () => setOpenSheet('name') },
    { label: 'Change photo', icon: 'photo-camera', onPress: changePhoto },
    member.photoKey && {
      label: 'Remove photo',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => dispatch(setProfilePhoto(null)).catch(showError),
    },
  ];

  return (
    <Card className="flex-row items-center gap-3.5 py-4 pl-4 pr-1">
      <Avatar uid={member.uid} size={64} />
      <View className="flex-1 items-start gap-1">
        <Text variant="title" numberOfLines={2}>
          {member.displayName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1} className="self-stretch">
          {email}
        </Text>
        <Pill label={ROLE_LABELS[member.role]} tone="info" />
      </View>
      <IconButton
        icon="edit"
        color="muted"
        label="Edit profile"
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionSheet title="Edit profile" actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'name' && (
        <TextFormSheet
          title="Your name"
          name="displayName"
          label="Name"
          autoCapitalize="words"
          initialValue={member.displayName}
          schema={displayNameSchema}
          onSave={displayName => dispatch(runIdentityCommand('setDisplayName', { displayName }))}
          onClose={closeSheet}
        />
      )}
      {photoPicker.sheet}
    </Card>
  );
};
