import { ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { filterMentionCandidates } from '@postreel/functions/domain/chat/mentions';
import { Avatar } from '../../../components/Avatar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { selectMentionableMembers } from '../../../store/chat/selectors';

const MAX_CANDIDATE_COUNT = 20;

export const MentionPicker = ({ projectId, query, onSelect }) => {
  const members = useSelector(state => selectMentionableMembers(state, projectId));
  const candidates = filterMentionCandidates(members, query).slice(0, MAX_CANDIDATE_COUNT);
  if (candidates.length === 0) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      className="max-h-[156px] grow-0 border-b border-border"
    >
      {candidates.map(member => (
        <Touchable
          key={member.uid}
          label={`Mention ${member.displayName}`}
          onPress={() => onSelect(member)}
          className="min-h-11 flex-row items-center gap-3 px-4"
        >
          <Avatar uid={member.uid} size={28} />
          <Text numberOfLines={1} className="flex-1">
            {member.displayName}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
};
