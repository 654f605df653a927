import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { selectToday } from '../clock/clockSlice';
import { selectPermittedProjectIds } from '../projects/selectors';
import { selectAllDocuments } from '../sync/selectors';
import { useSubscription } from '../sync/useSubscription';
import { getWindowRequest } from './feed';

const selectTodayLogCount = createSelector(
  [state => selectAllDocuments(state, 'logEntries'), selectToday],
  (entries, today) => entries.filter(entry => entry.date === today).length,
);

export function useTodayLogCount() {
  const date = useSelector(selectToday);
  const permittedProjectIds = useSelector(selectPermittedProjectIds);
  const status = useSubscription(getWindowRequest({ filter: { date }, permittedProjectIds }));
  return { count: useSelector(selectTodayLogCount), status };
}
