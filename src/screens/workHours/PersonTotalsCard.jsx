import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount, formatMinutes } from '@postreel/functions/domain/format';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { selectHoursOwnerName } from '../../store/workHours/selectors';
import { ProjectTotals } from './ProjectTotals';

/** `person` is an item of `listPersonProjectTotals`. */
export const PersonTotalsCard = ({ person, onPress }) => {
  const name = useSelector(state => selectHoursOwnerName(state, person.id));
  return (
    <Card className="gap-1 px-3.5 pb-2.5 pt-3" onPress={onPress}>
      <View className="-mr-1.5 flex-row flex-wrap items-center justify-end gap-x-2.5">
        <Avatar uid={person.id} size={36} />
        <View className="min-w-[30%] flex-1">
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color={person.hasRunningTimer ? 'on-success' : 'muted'}>
            {person.hasRunningTimer
              ? 'Timer running'
              : formatCount(person.projects.length, 'project')}
          </Text>
        </View>
        <View className="flex-row items-center">
          <Text variant="heading">{formatMinutes(person.minutes)}</Text>
          <Icon name="chevron-right" size={22} color="muted" />
        </View>
      </View>
      <ProjectTotals totals={person.projects} />
    </Card>
  );
};
