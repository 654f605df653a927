import { getReceiptId } from '../../functions/domain/chat/receipts.js';
import { MINUTE_MS } from '../../functions/domain/dates.js';
import { createId } from '../../functions/domain/ids.js';
import { getMediaKeyPrefix } from '../../functions/domain/media/keys.js';
import { createDiskMediaStore } from '../media/createDiskMediaStore.js';
import { addMessages } from '../studio/addMessages.js';
import { buildMessage } from '../studio/messageBuilders.js';
import { drawLandscape } from './drawLandscape.js';

const WARM_LOOK = { sky: [124, 45, 18], horizon: [245, 170, 60], ground: [40, 20, 16] };
const COOL_LOOK = { sky: [15, 45, 90], horizon: [110, 195, 235], ground: [10, 22, 40] };

async function addPhoto(user, project, palette) {
  const key = `${getMediaKeyPrefix(user, 'projects', project.id)}/${createId()}`;
  await createDiskMediaStore().putObject(key, drawLandscape(palette), 'image/png');
  return key;
}

/**
 * Each of `lines` is `[ageMinutes, user, text, fields]`. The team has received them all, and read
 * those that are at least `readAgeMinutes` old.
 */
async function addChat(studio, project, readAgeMinutes, lines) {
  const projectId = project.id;
  const now = Date.now();
  const getInstant = ageMinutes => now - ageMinutes * MINUTE_MS;
  const messages = lines.map(([ageMinutes, { uid }, text, fields]) =>
    buildMessage({ projectId, senderUid: uid, text, createdAt: getInstant(ageMinutes), ...fields }),
  );
  await addMessages(studio, messages);
  const positions = { receivedAt: messages.at(-1).createdAt, readAt: getInstant(readAgeMinutes) };
  await Promise.all(
    project.memberIds.map(uid =>
      studio.writeDocument('receipts', {
        id: getReceiptId(uid, projectId),
        projectId,
        uid,
        ...positions,
      }),
    ),
  );
}

export async function seedChat({ studio, users, projects }) {
  const { meera, kabir, arun, nila, sameer, tara } = users;
  const photoKeys = await Promise.all(
    [WARM_LOOK, COOL_LOOK].map(palette => addPhoto(nila, projects.series, palette)),
  );
  await addChat(studio, projects.series, 30, [
    [1510, kabir, 'Platform QC is back on Ep 3. The report is at https://qc.harbour.example/ep3'],
    [1504, tara, 'I can hear the drop-out on the left surround. Fixing it in the morning.'],
    [1502, tara, 'I’ll need the Mix Room for an hour.'],
    [1470, sameer, 'Ep 4 sky replacements are on the server, 14 shots.'],
    [1460, meera, 'Thank you both. Let’s get v3 out this week.'],
    [
      44,
      nila,
      'Two looks for the rain scene. @Meera Iyer which goes to the director?',
      { id: 'rainLooks', photoKeys, mentions: [meera.uid] },
    ],
    [42, meera, 'The cooler one. Review is at 4 in Suite 2.', { replyToId: 'rainLooks' }],
    [25, arun, 'Ep 5 is locked. AAF जा चुका है.'],
    [23, kabir, 'Great. Sound can start tonight.'],
  ]);
  await addChat(studio, projects.film, 200, [
    [320, kabir, 'The producer wants to see reel 4 before the censor copy goes.'],
    [300, meera, 'Arun, can the trims be ready by tomorrow?'],
    [180, arun, 'Yes. Only the bus stand scene is left.'],
    [95, tara, 'தமிழ் டப்பிங் முடிந்தது. Premix starts after lunch.'],
  ]);
  await addChat(studio, projects.tvc, 0, [
    [2900, nila, 'The pack shot is regraded to match the new label.'],
    [2880, kabir, 'The agency approved it. On to the adaptations.'],
  ]);
}
