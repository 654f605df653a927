import { useSelector } from 'react-redux';
import { isAssetOverdue } from '@postreel/functions/domain/dataCentre/custody';
import { addDays, getWeekStart, MINUTE_MS } from '@postreel/functions/domain/dates';
import { formatCount, formatDate, formatMinutes } from '@postreel/functions/domain/format';
import { SECTION_LABELS } from '@postreel/functions/domain/labels';
import { filterEntriesByRange, sumMinutes } from '@postreel/functions/domain/workHours/totals';
import { getLocalDate, selectNow, selectToday } from '../../store/clock/clockSlice';
import { useCheckedOutAssets } from '../../store/dataCentre/useCheckedOutAssets';
import { selectActiveProjectIds } from '../../store/projects/selectors';
import { useReportHistory } from '../../store/reports/useReportHistory';
import { useRoomUsage } from '../../store/schedules/useRoomUsage';
import { useTodayLogCount } from '../../store/teamLog/useTodayLogCount';
import { selectOwnEntries } from '../../store/workHours/selectors';
import { useRunningTimer } from '../../store/workHours/useRunningTimer';
import { StudioTile } from './StudioTile';

// Each tile subscribes to its own data, so a section that the member lacks is never read.
// A subtitle describes the section until there is a figure to show.

const TeamLogTile = () => {
  const { count, status } = useTodayLogCount();
  const fallback = status === 'ready' ? 'No entries today' : 'Notes of the day';
  return (
    <StudioTile
      title={SECTION_LABELS.team_log}
      subtitle={count > 0 ? `${formatCount(count, 'entry', 'entries')} today` : fallback}
      icon="history-edu"
      tone="info"
      routeName="TeamLog"
    />
  );
};

const SchedulesTile = () => {
  const { busyCount, roomCount, status } = useRoomUsage();
  const isKnown = status === 'ready' && roomCount > 0;
  return (
    <StudioTile
      title={SECTION_LABELS.schedules}
      subtitle={
        isKnown ? `${busyCount} of ${formatCount(roomCount, 'room')} in use` : 'Rooms and people'
      }
      icon="event"
      tone="review"
      routeName="Schedules"
    />
  );
};

function selectWeekMinutes(state) {
  const from = getWeekStart(selectToday(state));
  return sumMinutes(filterEntriesByRange(selectOwnEntries(state), { from, to: addDays(from, 6) }));
}

const WorkHoursTile = () => {
  const timer = useRunningTimer();
  const now = useSelector(selectNow);
  const weekMinutes = useSelector(selectWeekMinutes);
  const totalText =
    weekMinutes > 0 ? `${formatMinutes(weekMinutes)} this week` : 'Timer and totals';
  const minutes = timer && Math.max(Math.floor((now - timer.startedAt) / MINUTE_MS), 0);
  return (
    <StudioTile
      title={SECTION_LABELS.work_hours}
      subtitle={timer ? `Running · ${formatMinutes(minutes)}` : totalText}
      icon="timer"
      tone="success"
      routeName="WorkHours"
    />
  );
};

function getDataCentreSubtitle(assets, today) {
  const overdueCount = assets.filter(asset => isAssetOverdue(asset, today)).length;
  if (overdueCount > 0) {
    return `${formatCount(overdueCount, 'drive')} overdue`;
  }
  return assets.length > 0 ? `${formatCount(assets.length, 'drive')} out` : 'Drives and tapes';
}

const DataCentreTile = () => (
  <StudioTile
    title={SECTION_LABELS.data_centre}
    subtitle={getDataCentreSubtitle(useCheckedOutAssets(), useSelector(selectToday))}
    icon="dns"
    tone="warning"
    routeName="DataCentre"
  />
);

const PostReportTile = () => {
  const count = useSelector(selectActiveProjectIds).length;
  return (
    <StudioTile
      title={SECTION_LABELS.post_report}
      subtitle={count > 0 ? formatCount(count, 'active project') : 'Project summaries'}
      icon="summarize"
      tone="danger"
      routeName="PostReport"
    />
  );
};

export const ReportsTile = () => {
  const today = useSelector(selectToday);
  const [latestReport] = useReportHistory().reports;
  return (
    <StudioTile
      title="Reports"
      subtitle={
        latestReport
          ? `Last export ${formatDate(getLocalDate(latestReport.createdAt), today)}`
          : 'Preview and share'
      }
      icon="ios-share"
      tone="neutral"
      routeName="Reports"
    />
  );
};

export const SECTION_TILES = {
  team_log: TeamLogTile,
  schedules: SchedulesTile,
  work_hours: WorkHoursTile,
  data_centre: DataCentreTile,
  post_report: PostReportTile,
};
