import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatMinutes, joinParts } from '@postreel/functions/domain/format';
import { sumMinutes } from '@postreel/functions/domain/workHours/totals';
import { IconButton } from '../../components/IconButton';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { selectToday } from '../../store/clock/clockSlice';
import { selectHoursOwnerName } from '../../store/workHours/selectors';
import { useTeamEntries } from '../../store/workHours/useTeamEntries';
import { formatDateRange } from '../../utils/dateRanges';
import { EntryList } from './EntryList';
import { ProjectTotalsCard } from './ProjectTotalsCard';
import { RunningTimerSheet } from './RunningTimerSheet';
import { TimerCard } from './TimerCard';

/** One person's entries for a coordinator to correct. Takes `{ uid, from, to, projectId }`. */
export const MemberHoursScreen = ({ navigation, route: { params } }) => {
  const { uid, projectId } = params;
  const today = useSelector(selectToday);
  const name = useSelector(state => selectHoursOwnerName(state, uid));
  const { entries: teamEntries, status } = useTeamEntries(params);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timer = teamEntries.find(entry => entry.uid === uid && entry.running);
  const entries = useMemo(
    () => teamEntries.filter(entry => entry.uid === uid && !entry.running),
    [teamEntries, uid],
  );

  const rangeText = formatDateRange(params, today);
  const openForm = () => navigation.navigate('HoursForm', { projectId, uid });

  return (
    <Screen
      title={name}
      actions={<IconButton icon="add" label={`Log hours for ${name}`} onPress={openForm} />}
    >
      <EntryList
        entries={entries}
        header={
          <View className="gap-3 pb-3">
            {timer && <TimerCard timer={timer} onPress={() => setIsSheetOpen(true)} />}
            <ProjectTotalsCard
              title={joinParts(formatMinutes(sumMinutes(entries)), rangeText)}
              entries={entries}
            />
          </View>
        }
        placeholder={
          <Placeholder
            status={status}
            icon="timer"
            title="No hours logged"
            message={`${name} has no time logged for ${rangeText}.`}
            action={{ label: 'Add time', onPress: openForm }}
          />
        }
      />
      {isSheetOpen && timer && (
        <RunningTimerSheet timer={timer} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
};
