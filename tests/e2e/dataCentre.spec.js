import { HOST, PORTS, PROJECT_ID } from '../../dev/environment.js';
import { addDataAsset } from '../../dev/studio/addDataAsset.js';
import { addProject, getRelativeDate } from '../../dev/studio/addProject.js';
import { signInClient } from '../support/client.js';
import { setAirplaneMode } from '../support/devices.js';
import { fillField, getSheet, getVisibleText, pickOption, tapButton } from './actions.js';
import { expect, test } from './fixtures.js';

/** A project with one drive, and two members of it who differ only in the Data Centre section. */
async function addDriveAndMembers(studio) {
  const withoutSection = await studio.addMember({ sections: ['work_hours'] });
  const withSection = await studio.addMember({ sections: ['work_hours', 'data_centre'] });
  const project = await addProject(studio, { team: [withoutSection, withSection] });
  return { withoutSection, withSection, assetKey: await addDataAsset(studio, project) };
}

/** The HTTP status of reading the drive through Firestore's REST API with the user's ID token. */
async function readAssetDirectly(user, { assetId }) {
  const { idToken } = await signInClient(user);
  const documentsUrl = `http://${HOST}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const response = await fetch(
    `${documentsUrl}/organizations/${user.orgId}/dataAssets/${assetId}`,
    {
      headers: { Authorization: `Bearer ${idToken}` },
    },
  );
  return response.status;
}

test('acceptance 3: Data Centre is absent from Studio for a member without access', async ({
  studio,
  openDevice,
}) => {
  const { withoutSection } = await addDriveAndMembers(studio);

  const page = await openDevice(withoutSection, '/studio');

  await expect(getVisibleText(page, 'Work Hours')).toBeVisible();
  await expect(page.getByText('Data Centre')).toHaveCount(0);
});

test('acceptance 3: a direct database read of Data Centre is refused without access', async ({
  studio,
}) => {
  const { withoutSection, withSection, assetKey } = await addDriveAndMembers(studio);

  expect(await readAssetDirectly(withoutSection, assetKey)).toBe(403);
  expect(await readAssetDirectly(withSection, assetKey)).toBe(200);
});

test('a member with access adds a drive, checks it out to a vendor and checks it in', async ({
  studio,
  openDevice,
}) => {
  const { withSection } = await addDriveAndMembers(studio);
  const page = await openDevice(withSection, '/studio');
  await tapButton(page, /Data Centre/);
  await expect(getVisibleText(page, 'HDD-014')).toBeVisible();

  await tapButton(page, 'Add drive');
  await fillField(page, 'Label', 'hdd-014');
  await pickOption(page, 'Project', 'Monsoon Tapes');
  await fillField(page, 'Size in GB', '1200');
  await fillField(page, 'Location', 'Suite 2');
  await tapButton(page, 'Save');
  await expect(page.getByText('This project already has a drive labelled HDD-014')).toBeVisible();
  await fillField(page, 'Label', 'SSD-021');
  await tapButton(page, 'Save');
  await expect(getVisibleText(page, '5.2 TB')).toBeVisible();

  await fillField(page, 'Search drives', 'suite');
  await expect(getVisibleText(page, 'HDD-014')).toBeHidden();
  await tapButton(page, /SSD-021/);
  await tapButton(page, 'Check out');
  await page.getByRole('radio', { name: 'Outside vendor' }).click();
  await fillField(page, 'Vendor', 'Swara Dubbing');
  await tapButton(page, 'Check out');
  await expect(getVisibleText(page, 'With Swara Dubbing')).toBeVisible();

  await tapButton(page, 'Check in');
  await tapButton(getSheet(page, 'Check in SSD-021'), 'Check in');
  await expect(getVisibleText(page, 'Returned by Swara Dubbing')).toBeVisible();
});

test('an offline check-out of a drive that someone else took is listed as not saved', async ({
  studio,
  openDevice,
}) => {
  const { withSection, assetKey } = await addDriveAndMembers(studio);
  const page = await openDevice(
    withSection,
    `/data-centre/${assetKey.projectId}/${assetKey.assetId}`,
  );
  await tapButton(page, 'Check out');
  await expect(page.getByRole('button', { name: 'Member: Asha Menon' })).toBeVisible();
  await setAirplaneMode(page, true);
  await tapButton(page, 'Check out');
  await expect(getVisibleText(page, 'With Asha Menon')).toBeVisible();
  const fields = {
    holderType: 'member',
    holderUid: studio.admin.uid,
    dueBackDate: getRelativeDate(2),
  };
  await studio.admin.applyMutation('checkOutDataAsset', {
    ...assetKey,
    custodyId: 'first',
    fields,
  });

  await setAirplaneMode(page, false);

  await expect(getVisibleText(page, '1 change not saved.')).toBeVisible();
  await expect(getVisibleText(page, 'With Meera Iyer')).toBeVisible();
  await tapButton(page, 'View');
  await expect(page.getByText('HDD-014 is already checked out.')).toBeVisible();
});
