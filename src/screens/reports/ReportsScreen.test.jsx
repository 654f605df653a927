import { screen, waitFor } from '@testing-library/react-native';
import { buildPreview } from '@postreel/functions/domain/reports/buildPreview';
import { buildProjectPayload } from '../../../dev/studio/builders';
import { pressButton } from '../../../tests/app/actions';
import { renderApp } from '../../../tests/app/renderApp';
import { createMemoryServer } from '../../../tests/support/memory/createMemoryServer';
import {
  buildReportDelivery,
  buildReportHoursEntry,
  buildSampleReport,
} from '../../../tests/support/reportBuilders';

const FILE = { url: 'https://media.example/report', fileName: 'Hours.csv', mimeType: 'text/csv' };

async function createStudio(access) {
  const server = createMemoryServer();
  const admin = await server.addMember({ role: 'admin' });
  await admin.applyMutation('createProject', buildProjectPayload({ projectId: 'monsoon' }));
  const user = await server.addMember({ role: 'coordinator', ...access });
  return { server, admin, user };
}

test('previews a report and shares its file', async () => {
  const { server, user } = await createStudio();
  const report = buildSampleReport({ documents: { workHours: [buildReportHoursEntry({})] } });
  const commands = {
    previewReport: () => buildPreview(report),
    exportReport: () => ({ file: FILE, records: [] }),
  };
  const { services } = renderApp(server, user, { path: 'reports', commands });

  await pressButton(/^Hours/);
  await pressButton('Preview');
  expect(await screen.findByText('Total time')).toBeOnTheScreen();
  await pressButton('Export CSV');

  await waitFor(() => expect(services.share.shareFile).toHaveBeenCalledWith(FILE));
});

test('offers only the formats that the member may export', async () => {
  const { server, user } = await createStudio({ reportActions: ['export_csv'] });
  renderApp(server, user, { path: 'reports' });

  await pressButton(/^Deliveries/);
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: 'Export CSV' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

test('the history leaves out a report with a project that is now hidden', async () => {
  const { server, user } = await createStudio({ projectIds: ['monsoon'] });
  const report = {
    type: 'hours',
    from: '2027-01-04',
    to: '2027-01-10',
    sections: [],
    createdBy: user.uid,
  };
  await server.writeDocument('reports', { ...report, format: 'csv', projectIds: ['monsoon'] });
  await server.writeDocument('reports', { ...report, format: 'pdf', projectIds: ['hidden'] });

  renderApp(server, user, { path: 'reports' });

  expect(await screen.findByText('Hours · CSV')).toBeOnTheScreen();
  expect(screen.queryByText('Hours · PDF')).toBeNull();
});

test('the Post Report shows a member their own hours, and no storage without Data Centre', async () => {
  const access = {
    role: 'member',
    projectIds: ['monsoon'],
    sections: ['post_report', 'work_hours'],
  };
  const { server, admin, user } = await createStudio(access);
  await server.writeDocument('workHours', buildReportHoursEntry({ uid: user.uid, minutes: 45 }));
  await server.writeDocument('workHours', buildReportHoursEntry({ uid: admin.uid }));
  await server.writeDocument('deliveries', buildReportDelivery({}));

  renderApp(server, user, { path: 'post-report/monsoon' });

  expect(await screen.findByRole('button', { name: /^Your hours/ })).toHaveTextContent(/45 min/);
  expect(screen.queryByText('Storage')).toBeNull();
});
