import { buildCreate } from '../../functions/domain/changes.js';
import { addDays, getStartOfDate, HOUR_MS } from '../../functions/domain/dates.js';
import { buildDelivery } from '../../functions/domain/deliveries/buildDelivery.js';
import { listCombinations } from '../../functions/domain/deliveries/matrix.js';
import { parseQcNotes } from '../../functions/domain/deliveries/qcNotes.js';
import { getTransitionFields } from '../../functions/domain/deliveries/transitions.js';
import { runOrganizationTransaction } from '../../functions/src/mutations/runOrganizationTransaction.js';
import { writeChanges } from '../../functions/src/mutations/writeChanges.js';
import { getRelativeDate } from '../studio/addProject.js';

// Each step is `[dayCount, transition]`, with days counted from today.
const buildSentSteps = dayCount => [[dayCount, { status: 'sent' }]];

const buildAcceptedSteps = dayCount => [
  ...buildSentSteps(dayCount - 1),
  [dayCount, { status: 'accepted' }],
];

function buildRejection(reason, notesText = '') {
  const qcNotes = parseQcNotes(notesText).map((note, index) => ({ id: `note-${index}`, ...note }));
  return { status: 'rejected', reason, qcNotes };
}

/** `steps` defaults to an acceptance on the due date if that is past. */
function buildPlan(key, [title, format, recipient], dueDayCount, fields = {}) {
  const steps = dueDayCount < 0 ? buildAcceptedSteps(dueDayCount) : [];
  return { key, title, format, recipient, dueDate: getRelativeDate(dueDayCount), steps, ...fields };
}

function buildEpisodePlans(number, { arun, tara }) {
  const offset = (number - 3) * 8;
  const rejectedSteps = [
    ...buildSentSteps(-9),
    [-8, buildRejection('Loudness is above the platform’s limit')],
    [-7, { status: 'pending', dueDate: getRelativeDate(-3) }],
    ...buildSentSteps(-3),
    [
      -1,
      buildRejection(
        'Failed platform QC',
        '00:12:41:08 Audio drop-out, left surround\n00:31:02:15 Tobacco warning missing',
      ),
    ],
  ];
  return [
    buildPlan('cut', ['Locked cut', 'ProRes 422', 'Producer'], offset - 7),
    buildPlan('mix', ['5.1 mix', 'WAV 48 kHz', 'Harbour Stream'], offset - 5),
    buildPlan('imf', ['IMF master', 'IMF App 2E', 'Platform QC'], offset - 3, {
      assigneeUid: arun.uid,
      link: `https://review.example/monsoon-tapes/episode-${number}`,
      ...(number === 3 && { steps: rejectedSteps }),
    }),
    buildPlan('subtitles', ['English subtitles', 'TTML', 'Harbour Stream'], offset - 2, {
      ...(number === 3 && { steps: buildSentSteps(-2) }),
    }),
    buildPlan('me', ['M&E', 'WAV 48 kHz', 'Dubbing studio'], offset + 2, {
      recipientType: 'vendor',
      assigneeUid: tara.uid,
    }),
  ];
}

function buildFilmPlans({ nila }) {
  return [
    buildPlan('cut', ['Locked cut with EDL', 'ProRes 422', 'Red Earth Pictures'], -40),
    buildPlan('trailer', ['Trailer DCP', 'DCP 2K Scope', 'Distributor'], -18),
    buildPlan('cbfc', ['CBFC screening DCP', 'DCP 2K Scope', 'CBFC Chennai'], -6),
    buildPlan('master', ['Graded master', 'DPX 4K', 'Mastering lab'], 5, {
      recipientType: 'vendor',
      assigneeUid: nila.uid,
      dueTime: '18:00',
    }),
    buildPlan('dcp', ['Release DCP, Tamil', 'DCP 4K Scope', 'Distributor'], 10),
    buildPlan('lto', ['LTO archive', 'LTO-8', 'Red Earth Pictures'], 12),
  ];
}

function buildTvcPlans() {
  const combinations = listCombinations({
    name: '',
    languages: ['Hindi', 'Tamil', 'Telugu', 'Kannada', 'Malayalam', 'Bengali'],
    durations: [30, 20, 15, 6],
    aspectRatios: ['16:9', '9:16', '1:1'],
  });
  return combinations.map((combination, index) => {
    const { title, aspectRatio } = combination;
    const format = aspectRatio === '16:9' ? 'XDCAM HD422' : 'H.264';
    const isOpen = index >= combinations.length - 5;
    const dueDayCount = isOpen ? 1 : Math.floor(index / 12) - 7;
    return buildPlan(
      String(index).padStart(2, '0'),
      [title, format, 'Northlight Agency'],
      dueDayCount,
      {
        ...combination,
        ...(title === 'Tamil 30 s 16:9' && { steps: buildSentSteps(-6) }),
      },
    );
  });
}

function buildDemoDelivery(member, { projectId, nodeId }, { key, steps, ...fields }) {
  const getContext = date => ({ member, occurredAt: getStartOfDate(date, 330) + 16 * HOUR_MS });
  const creationDate = [addDays(fields.dueDate, -12), getRelativeDate(-9)].sort()[0];
  return steps.reduce(
    (delivery, [dayCount, transition]) => ({
      ...delivery,
      ...getTransitionFields(getContext(getRelativeDate(dayCount)), delivery, transition),
    }),
    buildDelivery(getContext(creationDate), {
      id: `${nodeId}-${key}`,
      projectId,
      nodeId,
      ...fields,
    }),
  );
}

/** Ids are `<nodeId>-<key>`, such as `monsoon-tapes-ep3-imf`. */
export async function seedDeliveries({ studio, users, projects: { series, film, tvc } }) {
  const buildDeliveries = (projectId, nodeId, plans) =>
    plans.map(plan => buildDemoDelivery(users.kabir, { projectId, nodeId }, plan));
  const nodes = await studio.listDocuments('nodes', [['projectId', '==', series.id]]);
  const deliveries = [
    ...nodes
      .filter(node => node.type === 'episode')
      .flatMap(node => buildDeliveries(series.id, node.id, buildEpisodePlans(node.number, users))),
    ...buildDeliveries(film.id, film.id, buildFilmPlans(users)),
    ...buildDeliveries(tvc.id, tvc.id, buildTvcPlans()),
  ];
  const changes = deliveries.map(delivery => buildCreate('deliveries', delivery));
  await runOrganizationTransaction(studio.orgId, source => writeChanges(source, changes));
}
