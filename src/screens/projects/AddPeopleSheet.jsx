import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { toggleItem } from '@postreel/functions/domain/arrays';
import { EmptyState } from '../../components/EmptyState';
import { useMemberOptions } from '../../components/form/options';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useMutation } from '../../components/useMutation';
import { selectIsAdmin } from '../../store/members/selectors';

const InviteSheet = ({ onClose }) => {
  const navigation = useNavigation();
  const isAdmin = useSelector(selectIsAdmin);
  const openInvite = () => {
    onClose();
    navigation.navigate('Invite');
  };
  return (
    <Sheet title="Add people" onClose={onClose}>
      <EmptyState
        icon="group-add"
        title="Everyone is on this team"
        message={
          isAdmin
            ? 'Invite more people to the studio, and add them here once they join.'
            : 'An admin can invite more people to the studio.'
        }
        action={isAdmin && { label: 'Invite people', onPress: openInvite }}
      />
    </Sheet>
  );
};

export const AddPeopleSheet = ({ project, onClose }) => {
  const applyMutation = useMutation();
  const options = useMemberOptions().filter(option => !project.memberIds.includes(option.value));
  const [uids, setUids] = useState([]);
  if (options.length === 0) {
    return <InviteSheet onClose={onClose} />;
  }

  const addSelectedMembers = () => {
    onClose();
    if (uids.length > 0) {
      applyMutation('addTeamMembers', { projectId: project.id, uids });
    }
  };

  return (
    <OptionSheet
      title="Add people"
      options={options}
      selectedValues={uids}
      onSelect={uid => setUids(toggleItem(uids, uid))}
      onClose={addSelectedMembers}
    />
  );
};
