import { EditHoursForm } from './EditHoursForm';
import { NewHoursForm } from './NewHoursForm';

/**
 * Edits `{ projectId, entryId }`, or logs new hours from `{ projectId?, date?, uid?, refusedEntryId? }`.
 * With `uid` the form also asks whose hours they are.
 */
export const HoursFormScreen = ({ route: { params = {} } }) =>
  params.entryId ? <EditHoursForm {...params} /> : <NewHoursForm {...params} />;
