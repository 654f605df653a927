import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { KIND_ICONS } from '../../components/ProjectCover';
import { Text } from '../../components/Text';
import { selectCanCoordinate, selectIsAdmin } from '../../store/members/selectors';

const KIND_TONES = { Film: 'warning', Series: 'success', TVC: 'review', Animation: 'info' };

export const FirstProjectCard = () => {
  const navigation = useNavigation();
  const canCoordinate = useSelector(selectCanCoordinate);
  const isAdmin = useSelector(selectIsAdmin);
  return (
    <Card className="gap-2 p-5">
      <View className="flex-row gap-2 pb-1">
        {Object.entries(KIND_TONES).map(([kind, tone]) => (
          <IconTile key={kind} icon={KIND_ICONS[kind]} tone={tone} />
        ))}
      </View>
      <Text variant="title" role="heading">
        {canCoordinate ? 'What’s in post?' : 'No projects yet'}
      </Text>
      <Text color="muted">
        {canCoordinate
          ? 'Add a film, series, TVC or animation, and keep its departments, deliveries and chat together.'
          : 'When a coordinator adds you to a project, its tasks, deliveries and chat appear here.'}
      </Text>
      {canCoordinate && (
        <Button
          label="Create first project"
          icon="add"
          className="mt-3"
          onPress={() => navigation.navigate('ProjectForm')}
        />
      )}
      {isAdmin && (
        <Button
          label="Invite your team"
          icon="person-add"
          variant="secondary"
          onPress={() => navigation.navigate('Invite')}
        />
      )}
    </Card>
  );
};
