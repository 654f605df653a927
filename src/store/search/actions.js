import { canCoordinate, hasSection, isAdmin } from '@postreel/functions/domain/permissions';
import { canUseReports } from '@postreel/functions/domain/reports/access';
import { createTextIndex, searchTextIndex } from './textIndex';

const canSchedule = member => canCoordinate(member) && hasSection(member, 'schedules');

/** With `needsProject`, Search asks for the `projectId`. The other forms ask for it themselves. */
const ACTIONS = [
  {
    title: 'New task',
    keywords: 'assign',
    icon: 'add-task',
    routeName: 'TaskForm',
    isPermitted: canCoordinate,
  },
  {
    title: 'New delivery',
    keywords: 'deliverable',
    icon: 'local-shipping',
    routeName: 'DeliveryForm',
    needsProject: true,
    isPermitted: canCoordinate,
  },
  {
    title: 'Log hours',
    keywords: 'work time timesheet',
    icon: 'more-time',
    routeName: 'HoursForm',
    isPermitted: member => hasSection(member, 'work_hours'),
  },
  {
    title: 'Start timer',
    keywords: 'work hours',
    icon: 'timer',
    routeName: 'WorkHours',
    params: { isCreating: true },
    isPermitted: member => hasSection(member, 'work_hours'),
  },
  {
    title: 'New booking',
    keywords: 'room suite schedule leave',
    icon: 'event',
    routeName: 'BookingForm',
    isPermitted: canSchedule,
  },
  {
    title: 'New log entry',
    keywords: 'team',
    icon: 'history-edu',
    routeName: 'LogEntryForm',
    isPermitted: member => hasSection(member, 'team_log'),
  },
  {
    title: 'New project',
    keywords: 'template',
    icon: 'movie',
    routeName: 'ProjectForm',
    isPermitted: canCoordinate,
  },
  {
    title: 'New episode',
    icon: 'video-library',
    routeName: 'NodeForm',
    params: { type: 'episode' },
    needsProject: true,
    isPermitted: canCoordinate,
  },
  {
    title: 'New branch',
    keywords: 'season reel',
    icon: 'account-tree',
    routeName: 'NodeForm',
    params: { type: 'branch' },
    needsProject: true,
    isPermitted: canCoordinate,
  },
  {
    title: 'New delivery matrix',
    keywords: 'languages durations ratios',
    icon: 'grid-view',
    routeName: 'DeliveryMatrix',
    needsProject: true,
    isPermitted: canCoordinate,
  },
  {
    title: 'New note',
    icon: 'sticky-note-2',
    routeName: 'Project',
    params: { tab: 'Notes', isCreating: true },
    needsProject: true,
  },
  {
    title: 'New checklist item',
    icon: 'checklist',
    routeName: 'Project',
    params: { tab: 'Checklists', isCreating: true },
    needsProject: true,
    isPermitted: canCoordinate,
  },
  {
    title: 'New message',
    keywords: 'chat',
    icon: 'forum',
    routeName: 'Project',
    params: { tab: 'Chat' },
    needsProject: true,
  },
  {
    title: 'New drive',
    keywords: 'data centre storage tape',
    icon: 'storage',
    routeName: 'DataAssetForm',
    isPermitted: member => hasSection(member, 'data_centre'),
  },
  {
    title: 'New room',
    keywords: 'suite resource schedule',
    icon: 'meeting-room',
    routeName: 'Resources',
    params: { isCreating: true },
    isPermitted: canSchedule,
  },
  {
    title: 'New report',
    keywords: 'export pdf csv',
    icon: 'summarize',
    routeName: 'Reports',
    isPermitted: canUseReports,
  },
  {
    title: 'Import deliveries',
    keywords: 'csv excel spreadsheet',
    icon: 'upload-file',
    routeName: 'Import',
    params: { kind: 'deliveries' },
    needsProject: true,
    isPermitted: canCoordinate,
  },
  {
    title: 'Import drives',
    keywords: 'csv excel spreadsheet',
    icon: 'upload-file',
    routeName: 'Import',
    params: { kind: 'drives' },
    needsProject: true,
    isPermitted: member => hasSection(member, 'data_centre'),
  },
  {
    title: 'Invite someone',
    keywords: 'team member',
    icon: 'person-add',
    routeName: 'Invite',
    isPermitted: isAdmin,
  },
  {
    title: 'Contact support',
    keywords: 'help ticket',
    icon: 'support-agent',
    routeName: 'TicketForm',
  },
];

let actionIndex = null;

function createActionIndex() {
  const textIndex = createTextIndex();
  textIndex.addAll(
    ACTIONS.map(({ title, keywords = '' }, id) => ({
      id,
      title,
      keywords: `add create ${keywords}`,
    })),
  );
  return textIndex;
}

/** The actions that `member` may take and that match `query`; all of them for an empty query. */
export function searchActions(query, member) {
  actionIndex ??= createActionIndex();
  const actions =
    query === '' ? ACTIONS : searchTextIndex(actionIndex, query).map(({ id }) => ACTIONS[id]);
  return actions.filter(action => action.isPermitted?.(member) ?? true);
}
