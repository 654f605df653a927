import { addDays, getDateAt } from '../../../functions/domain/dates.js';

const pickDate = ({ now, pickInteger }) => addDays(getDateAt(now, 0), -pickInteger(1, 5));

function pickEntryKey({ pickDocument }) {
  const { id, projectId } = pickDocument('logEntries');
  return { projectId, entryId: id };
}

export const edits = {
  createLogEntry: context => ({
    entryId: context.createId(),
    projectId: context.pickOne(['none', context.pickDocument('projects').id]),
    text: `Locked episode ${context.pickInteger(1, 9)}`,
    date: pickDate(context),
  }),
  updateLogEntry: context => ({
    ...pickEntryKey(context),
    fields: context.pickOne([{ text: 'Edited' }, { date: pickDate(context) }]),
  }),
  deleteLogEntry: pickEntryKey,
};
