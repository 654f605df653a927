import { joinParts } from '@postreel/functions/domain/format';
import { listHoursBars } from '@postreel/functions/domain/reports/buildHoursReport';
import {
  getNodeProgressTitle,
  listDepartmentBars,
} from '@postreel/functions/domain/reports/calculateProgress';
import {
  listPostReportFigures,
  listStorageBars,
} from '@postreel/functions/domain/reports/postReportFigures';
import { FigureTiles } from '../reports/FigureTiles';
import { BarList } from './BarList';
import { StatusDonut } from './StatusDonut';
import { useRecordLinks } from './useRecordLinks';

/** `summary` is from `usePostReport`. */
export const PostReportCharts = ({ summary }) => {
  const { project, progress, departments, deliveries, tasks, checklist, hours, storage } = summary;
  const links = useRecordLinks(project.id);
  return (
    <>
      <FigureTiles figures={listPostReportFigures(summary)} onPress={({ id }) => links[id]()} />
      {departments && (
        <BarList
          title="Progress by department"
          rows={listDepartmentBars(departments)}
          onOpen={links.progress}
        />
      )}
      <BarList
        title={getNodeProgressTitle(progress.nodeRows)}
        rows={progress.nodeRows.map(row => ({
          ...row,
          valueText: joinParts(row.isOverdue && 'Overdue', `${row.percent}%`),
        }))}
        onOpen={links.progress}
      />
      {deliveries.totalCount > 0 && (
        <StatusDonut
          title="Deliveries"
          counts={deliveries}
          onOpen={links.deliveries}
          onOpenOverdue={links.deliveries}
        />
      )}
      {tasks.totalCount > 0 && (
        <StatusDonut
          title="Tasks"
          counts={tasks}
          onOpen={() => links.tasks('open')}
          onOpenOverdue={() => links.tasks('overdue')}
        />
      )}
      {checklist && (
        <BarList
          title="Checklists"
          rows={checklist.nodeRows.map(row => ({
            ...row,
            valueText: `${row.doneCount} of ${row.totalCount}`,
          }))}
          onOpen={links.checklist}
        />
      )}
      {hours && (
        <BarList
          title={hours.label}
          rows={listHoursBars(hours.personTotals)}
          onOpen={links.hours}
        />
      )}
      {storage && (
        <BarList title="Storage" rows={listStorageBars(storage)} onOpen={links.storage} />
      )}
    </>
  );
};
