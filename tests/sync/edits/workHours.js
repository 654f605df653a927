import { groupBy } from '../../../functions/domain/arrays.js';
import { addDays, getDateAt } from '../../../functions/domain/dates.js';
import { MAX_DAY_MINUTES } from '../../../functions/domain/workHours/schemas.js';
import { sumMinutesBy } from '../../../functions/domain/workHours/totals.js';

function buildNewKey({ pickDocument, createId }) {
  return { projectId: pickDocument('projects').id, entryId: createId() };
}

function pickEntryKey({ pickDocument }, isCandidate) {
  const { id, projectId } = pickDocument('workHours', isCandidate);
  return { projectId, entryId: id };
}

// Long entries on two dates make the day's cap likely to apply.
function pickFields({ pickInteger, now }) {
  return {
    date: addDays(getDateAt(now, 330), -pickInteger(0, 1)),
    minutes: pickInteger(400, MAX_DAY_MINUTES),
  };
}

function listEntriesPerMember(server) {
  const entries = server.queryDocuments('workHours').filter(entry => !entry.deletedAt);
  return [...groupBy(entries, entry => entry.uid).values()];
}

export const edits = {
  startTimer: context => ({ ...buildNewKey(context), note: 'Grade' }),
  stopTimer: context => pickEntryKey(context, entry => entry.running),
  createHours: context => ({
    ...buildNewKey(context),
    ...pickFields(context),
    uid: context.member.uid,
    note: '',
  }),
  updateHours: context => ({ ...pickEntryKey(context), fields: pickFields(context) }),
  moveHours: context => ({ ...pickEntryKey(context), fields: {}, target: buildNewKey(context) }),
  deleteHours: pickEntryKey,
};

export const invariants = {
  'a member has at most one running timer': server => {
    listEntriesPerMember(server).forEach(entries =>
      expect(entries.filter(entry => entry.running).length).toBeLessThanOrEqual(1),
    );
  },
  'a member’s day holds at most 1,440 minutes': server => {
    listEntriesPerMember(server)
      .flatMap(entries => [...sumMinutesBy(entries, 'date').values()])
      .forEach(minutes => expect(minutes).toBeLessThanOrEqual(MAX_DAY_MINUTES));
  },
};
