import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount } from '@postreel/functions/domain/format';
import { AddButton } from '../../components/AddButton';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { SectionHeader } from '../../components/SectionHeader';
import { selectActiveMembers } from '../../store/members/selectors';
import { selectUid } from '../../store/session/sessionSlice';
import { useCoreStatus } from '../../store/sync/useSubscription';
import { includesText } from '../../utils/text';
import { describeAccess } from './describeAccess';

export const MembersScreen = ({ navigation }) => {
  const status = useCoreStatus('members');
  const members = useSelector(selectActiveMembers);
  const ownUid = useSelector(selectUid);
  const [query, setQuery] = useState('');

  const renderMember = ({ item: member }) => (
    <Card className="px-3.5">
      <Row
        title={member.uid === ownUid ? `${member.displayName} (you)` : member.displayName}
        subtitle={describeAccess(member)}
        leading={<Avatar uid={member.uid} size={40} />}
        onPress={() => navigation.navigate('Member', { uid: member.uid })}
      />
    </Card>
  );

  return (
    <Screen title="Members">
      <View className="px-4">
        <SearchInput label="Find a member" value={query} onChangeText={setQuery} />
        <SectionHeader
          title={formatCount(members.length, 'member')}
          action={{ label: 'Open invites', onPress: () => navigation.navigate('Invites') }}
        />
      </View>
      <List
        items={members.filter(member => includesText(member.displayName, query))}
        renderItem={renderMember}
        placeholder={
          <Placeholder
            status={status}
            icon="person-search"
            title="No match"
            message={`Nobody’s name contains “${query}”.`}
            action={{ label: 'Show everyone', onPress: () => setQuery('') }}
          />
        }
      />
      <AddButton
        label="Invite people"
        icon="person-add"
        onPress={() => navigation.navigate('Invite')}
      />
    </Screen>
  );
};
