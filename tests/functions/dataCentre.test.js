import { addDataAsset, buildDataAssetPayload } from '../../dev/studio/addDataAsset.js';
import { addProject, getRelativeDate } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { describeMutationAccess } from './describeMutationAccess.js';

const MEMBER_ACCESS = { minimumRole: 'member', needsSection: true };

function buildCheckOutPayload(assetKey, holder) {
  const fields = { holderType: 'member', holderUid: holder.uid, dueBackDate: getRelativeDate(3) };
  return { ...assetKey, custodyId: createId(), fields };
}

async function addCheckedOutAsset({ studio, project }) {
  const { fields, ...custodyKey } = buildCheckOutPayload(
    await addDataAsset(studio, project),
    studio.admin,
  );
  await studio.admin.applyMutation('checkOutDataAsset', { ...custodyKey, fields });
  return custodyKey;
}

describeMutationAccess('createDataAsset', {
  ...MEMBER_ACCESS,
  buildPayload: ({ project }) => buildDataAssetPayload(project),
});

describeMutationAccess('updateDataAsset', {
  ...MEMBER_ACCESS,
  buildPayload: async ({ studio, project }) => ({
    ...(await addDataAsset(studio, project)),
    fields: { location: 'Suite 2' },
  }),
});

describeMutationAccess('deleteDataAsset', {
  minimumRole: 'coordinator',
  needsSection: true,
  buildPayload: ({ studio, project }) => addDataAsset(studio, project),
});

describeMutationAccess('checkOutDataAsset', {
  ...MEMBER_ACCESS,
  buildPayload: async ({ studio, project, user }) =>
    buildCheckOutPayload(await addDataAsset(studio, project), user),
});

describeMutationAccess('checkInDataAsset', {
  ...MEMBER_ACCESS,
  buildPayload: async context => ({ ...(await addCheckedOutAsset(context)), location: 'Vault' }),
});

describeMutationAccess('setDueBackDate', {
  ...MEMBER_ACCESS,
  buildPayload: async context => ({
    ...(await addCheckedOutAsset(context)),
    dueBackDate: getRelativeDate(9),
  }),
});

test('of two people who check out one drive at once, the second is refused', async () => {
  const studio = await createStudio();
  const users = [studio.admin, await studio.addMember({ role: 'coordinator' })];
  const assetKey = await addDataAsset(studio, await addProject(studio));

  const results = await Promise.allSettled(
    users.map(user =>
      user.applyMutation('checkOutDataAsset', buildCheckOutPayload(assetKey, user)),
    ),
  );

  expect(results.map(result => result.reason?.code ?? 'applied').sort()).toEqual([
    'applied',
    'checked_out',
  ]);
});

test('concurrent requests for one label add one drive', async () => {
  const studio = await createStudio();
  const project = await addProject(studio);

  await Promise.allSettled([addDataAsset(studio, project), addDataAsset(studio, project)]);

  expect(await studio.listDocuments('dataAssets')).toHaveLength(1);
});
