import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount, formatMinutes } from '@postreel/functions/domain/format';
import { dateRangeSchema } from '@postreel/functions/domain/workHours/schemas';
import { listPersonProjectTotals, sumMinutes } from '@postreel/functions/domain/workHours/totals';
import { DateRangePicker } from '../../components/DateRangePicker';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { ProjectFilterChip } from '../../components/ProjectFilterChip';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { selectUid } from '../../store/session/sessionSlice';
import { useTeamEntries } from '../../store/workHours/useTeamEntries';
import { formatDateRange, getWeekRange } from '../../utils/dateRanges';
import { PersonTotalsCard } from './PersonTotalsCard';

export const TeamHoursScreen = ({ navigation, route: { params = {} } }) => {
  const today = useSelector(selectToday);
  const uid = useSelector(selectUid);
  const [projectId, setProjectId] = useState(params.projectId ?? null);
  const [range, setRange] = useState(() => {
    const result = dateRangeSchema.safeParse(params);
    return result.success ? result.data : getWeekRange(today);
  });
  const { entries, status } = useTeamEntries({ ...range, projectId });
  const people = useMemo(() => listPersonProjectTotals(entries), [entries]);

  const openForm = () => navigation.navigate('HoursForm', { projectId, uid });
  const openPerson = person =>
    navigation.navigate('MemberHours', { ...range, projectId, uid: person.id });

  const header = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-3">
      {people.length > 0 && (
        <View>
          <Text variant="figure">{formatMinutes(sumMinutes(people))}</Text>
          <Text variant="caption" color="muted">
            {formatCount(people.length, 'person', 'people')}
          </Text>
        </View>
      )}
      <ProjectFilterChip projectId={projectId} onChange={setProjectId} />
    </View>
  );

  return (
    <Screen
      title="Team hours"
      actions={<IconButton icon="add" label="Log hours for someone" onPress={openForm} />}
    >
      <View className="px-4 pb-2">
        <DateRangePicker value={range} onChange={setRange} />
      </View>
      <List
        items={people}
        header={header}
        renderItem={({ item }) => (
          <PersonTotalsCard person={item} onPress={() => openPerson(item)} />
        )}
        placeholder={
          <Placeholder
            status={status}
            icon="groups"
            title="No hours logged"
            message={`Nobody logged time for ${formatDateRange(range, today)}. Try other dates.`}
            action={projectId && { label: 'Show all projects', onPress: () => setProjectId(null) }}
          />
        }
      />
    </Screen>
  );
};
