import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { filterEntriesByRange } from '@postreel/functions/domain/workHours/totals';
import { IconButton } from '../../components/IconButton';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { selectToday } from '../../store/clock/clockSlice';
import { selectCanCoordinate } from '../../store/members/selectors';
import { selectOwnEntries, selectRunningTimer } from '../../store/workHours/selectors';
import { useOwnHoursStatus } from '../../store/workHours/subscriptions';
import { getWeekRange } from '../../utils/dateRanges';
import { EntryList } from './EntryList';
import { HeatmapCard } from './HeatmapCard';
import { ProjectTotalsCard } from './ProjectTotalsCard';
import { ReviewNotice } from './ReviewNotice';
import { RunningTimerSheet } from './RunningTimerSheet';
import { StartTimerSheet } from './StartTimerSheet';
import { TimerCard } from './TimerCard';
import { useTimerActions } from './useTimerActions';
import { WeekCard } from './WeekCard';

/** With the `isCreating` param it opens on the sheet that starts a timer, unless one is running. */
export const WorkHoursScreen = ({ navigation, route: { params } }) => {
  const status = useOwnHoursStatus();
  const today = useSelector(selectToday);
  const canCoordinate = useSelector(selectCanCoordinate);
  const entries = useSelector(selectOwnEntries);
  const timer = useSelector(selectRunningTimer);
  const { restartTimer } = useTimerActions();
  const [weekStart, setWeekStart] = useState(null);
  const [openSheet, setOpenSheet] = useState(params?.isCreating && !timer ? 'start' : null);
  const week = useMemo(() => getWeekRange(weekStart ?? today), [weekStart, today]);
  const weekEntries = useMemo(() => filterEntriesByRange(entries, week), [entries, week]);

  const closeSheet = () => setOpenSheet(null);
  const openForm = () =>
    navigation.navigate('HoursForm', { date: week.to < today ? week.from : today });

  const actions = (
    <>
      {canCoordinate && (
        <IconButton
          icon="groups"
          label="Team hours"
          onPress={() => navigation.navigate('TeamHours', week)}
        />
      )}
      <IconButton icon="add" label="Log hours" onPress={openForm} />
    </>
  );
  const header = (
    <View className="gap-3 pb-3">
      <TimerCard
        timer={timer}
        onPress={() => setOpenSheet(timer ? 'running' : 'start')}
        onStart={() => setOpenSheet('start')}
      />
      <ReviewNotice />
      {entries.some(entry => !entry.running) && (
        <>
          <WeekCard week={week} entries={weekEntries} today={today} onChangeWeek={setWeekStart} />
          <HeatmapCard entries={entries} today={today} />
        </>
      )}
    </View>
  );

  return (
    <Screen title="Work Hours" actions={actions}>
      <EntryList
        entries={weekEntries}
        onRestart={restartTimer}
        header={header}
        footer={
          <View className="pt-4">
            <ProjectTotalsCard title="The week by project" entries={weekEntries} />
          </View>
        }
        placeholder={
          <Placeholder
            status={status}
            icon="timer"
            title={week.to < today ? 'No hours that week' : 'No hours this week'}
            message="Start the timer as you work, or add the time afterwards."
            action={{ label: 'Add time', onPress: openForm }}
          />
        }
      />
      {openSheet === 'start' && <StartTimerSheet onClose={closeSheet} />}
      {openSheet === 'running' && timer && <RunningTimerSheet timer={timer} onClose={closeSheet} />}
    </Screen>
  );
};
