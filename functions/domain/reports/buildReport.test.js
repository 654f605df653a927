import {
  buildEpisodeDocuments,
  buildReportDelivery,
  buildReportHoursEntry,
  buildSampleReport,
  REPORT_MEMBER,
  REPORT_NOW,
  REPORT_PROJECT,
} from '../../../tests/support/reportBuilders.js';
import { buildPreview } from './buildPreview.js';

const FILM = { ...REPORT_PROJECT, id: 'kaveri', name: 'Kaveri Road' };
const ARUN = { uid: 'arun', displayName: 'Arun Rao' };

function findBlock(report, title) {
  return report.blocks.find(block => block.title?.startsWith(title));
}

function findFigure(report, label) {
  return report.blocks.flatMap(block => block.figures ?? []).find(figure => figure.label === label);
}

function buildPercentActivity(time, oldPercent, newPercent) {
  const details = { progressId: 'episode-1-Sound', oldPercent, newPercent };
  return { projectId: REPORT_PROJECT.id, occurredAt: Date.parse(time), details };
}

describe('project status', () => {
  function buildStatus(documents, options) {
    const episodes = buildEpisodeDocuments([{ Edit: 40, Sound: 80 }]);
    return buildSampleReport({
      type: 'project_status',
      documents: { ...episodes, ...documents },
      ...options,
    });
  }

  test('shows each episode’s departments and their mean', () => {
    expect(findBlock(buildStatus(), 'Progress by episode')).toMatchObject({
      columns: ['Edit', 'Sound'],
      rows: [{ label: 'Episode 1', percents: [40, 80], percent: 60 }],
    });
  });

  test('the CSV has a row for the project, each department, and each department of an episode', () => {
    const activity = [buildPercentActivity('2027-01-05T12:00+05:30', 40, 80)];
    expect(buildStatus({ activity }).csv.rows.map(row => row.slice(1, 5))).toEqual([
      ['', 'All departments', 60, 20],
      ['', 'Edit', 40, 0],
      ['', 'Sound', 80, 40],
      ['Episode 1', 'All departments', 60, 20],
      ['Episode 1', 'Edit', 40, 0],
      ['Episode 1', 'Sound', 80, 40],
    ]);
  });

  test('takes the change from the activity within the period', () => {
    const activity = [
      buildPercentActivity('2027-01-03T12:00+05:30', 0, 30),
      buildPercentActivity('2027-01-05T12:00+05:30', 30, 90),
      buildPercentActivity('2027-01-06T12:00+05:30', 90, 70),
      buildPercentActivity('2027-01-11T09:00+05:30', 70, 80),
    ];
    expect(findFigure(buildStatus({ activity }), 'Overall progress').caption).toBe(
      '+20 points this period',
    );
  });

  test.each([
    ['Asia/Kolkata', '+40 points this period'],
    ['America/Los_Angeles', 'No change this period'],
  ])('starts the period at midnight in %s', (timeZone, caption) => {
    const activity = [buildPercentActivity('2027-01-04T00:10+05:30', 0, 80)];
    expect(findFigure(buildStatus({ activity }, { timeZone }), 'Overall progress').caption).toBe(
      caption,
    );
  });

  test('lists what waits on the client, and not on a vendor', () => {
    const sent = { status: 'sent', sentAt: Date.parse('2027-01-05T12:00+05:30') };
    const deliveries = [
      buildReportDelivery({ ...sent, title: 'Subtitles' }),
      buildReportDelivery({ ...sent, title: 'M&E', recipientType: 'vendor' }),
    ];
    expect(findBlock(buildStatus({ deliveries }), 'Waiting on the client').rows).toEqual([
      ['Subtitles', '', '5 Jan 2027', { text: '6 days', tone: 'review' }],
    ]);
  });

  test('gives no date to a delivery that was imported as sent', () => {
    const deliveries = [buildReportDelivery({ status: 'sent', createdAt: REPORT_NOW })];
    expect(findBlock(buildStatus({ deliveries }), 'Waiting on the client').rows).toEqual([
      ['IMF master', '', '', { text: 'Sent', tone: 'review' }],
    ]);
  });

  test('counts the deliveries sent, accepted and rejected within the period', () => {
    const history = [
      ['pending', '2027-01-01'],
      ['sent', '2027-01-02'],
      ['rejected', '2027-01-05'],
      ['pending', '2027-01-05'],
      ['sent', '2027-01-07'],
    ].map(([status, date]) => ({ status, version: 1, at: Date.parse(date) }));
    const report = buildStatus({ deliveries: [buildReportDelivery({ history })] });
    expect(findBlock(report, 'This period').title).toBe(
      'This period: 1 sent, 0 accepted, 1 rejected',
    );
  });

  test('looks 14 days ahead', () => {
    const deliveries = ['2027-01-10', '2027-01-25', '2027-01-26'].map(dueDate =>
      buildReportDelivery({ dueDate }),
    );
    expect(findBlock(buildStatus({ deliveries }), 'The next two weeks').rows).toEqual([
      ['IMF master', '', '25 Jan 2027'],
    ]);
  });

  test('has no data for a period before the project', () => {
    const report = buildStatus({}, { from: '2020-01-01', to: '2020-01-31' });
    expect(report.csv.rows).toEqual([['No data']]);
  });

  test('gives a short text with the covering note', () => {
    expect(buildStatus({}, { note: 'On schedule.' }).text).toContain(
      '*Monsoon Tapes*\nProject status · 4 Jan – 10 Jan 2027\n\nOn schedule.\n\n60% complete.',
    );
  });
});

describe.each(['project_status', 'deliveries'])('QC reasons in the %s report', type => {
  const deliveries = [
    buildReportDelivery({ status: 'rejected', rejectionReason: 'Audio drop-out' }),
  ];

  test('are left out by default', () => {
    const report = buildSampleReport({ type, documents: { deliveries } });
    expect(JSON.stringify(report)).not.toContain('Audio drop-out');
  });

  test('are included on request', () => {
    const report = buildSampleReport({ type, documents: { deliveries }, hasQcReasons: true });
    expect(findBlock(report, 'QC reasons').rows).toEqual([['IMF master', 'Audio drop-out']]);
  });
});

describe('hours', () => {
  test('totals by person and project, without running timers', () => {
    const workHours = [
      buildReportHoursEntry({ minutes: 90 }),
      buildReportHoursEntry({ minutes: 45 }),
      buildReportHoursEntry({ minutes: 60, projectId: FILM.id }),
      buildReportHoursEntry({ minutes: 30, uid: ARUN.uid }),
      buildReportHoursEntry({ minutes: 0, uid: ARUN.uid, projectId: FILM.id, running: true }),
    ];
    const report = buildSampleReport({
      projectId: null,
      projects: [REPORT_PROJECT, FILM],
      members: [REPORT_MEMBER, ARUN],
      documents: { workHours },
    });
    expect(findBlock(report, 'By person and project').rows).toEqual([
      ['Meera Iyer', 'Monsoon Tapes', '2 h 15 min'],
      ['Meera Iyer', 'Kaveri Road', '1 h'],
      ['Arun Rao', 'Monsoon Tapes', '30 min'],
    ]);
    expect(report.rowCount).toBe(4);
  });

  test('a preview cuts a long table and keeps the full total', () => {
    const workHours = Array.from({ length: 50 }, () => buildReportHoursEntry({ minutes: 60 }));
    const preview = buildPreview(buildSampleReport({ documents: { workHours } }));
    expect(findBlock(preview, 'Entries').omittedRowCount).toBe(30);
    expect(findFigure(preview, 'Total time').value).toBe('50 h');
  });
});

describe('post report', () => {
  const projectId = REPORT_PROJECT.id;
  const documents = {
    tasks: [
      { projectId, status: 'todo', dueDate: '2027-01-10' },
      { projectId, status: 'doing', dueDate: '2027-01-11' },
      { projectId, status: 'done', dueDate: '2027-01-01' },
    ],
    checklistItems: [true, false, false, false].map(done => ({
      projectId,
      nodeId: projectId,
      done,
    })),
    workHours: [buildReportHoursEntry({ minutes: 90 })],
    dataAssets: [{ projectId, status: 'active', sizeGb: 1200 }],
  };

  test.each([
    ['Open tasks', { value: '2', caption: '1 overdue' }],
    ['Checklists', { value: '25%' }],
    ['Hours', { value: '1 h 30 min' }],
    ['Storage', { value: '1.2 TB' }],
  ])('calculates %s', (label, expectedFigure) => {
    const report = buildSampleReport({ type: 'post_report', documents });
    expect(findFigure(report, label)).toMatchObject(expectedFigure);
  });

  test('holds nothing from a section that the member lacks', () => {
    const member = { ...REPORT_MEMBER, role: 'coordinator', sections: ['post_report'] };
    const report = buildSampleReport({ type: 'post_report', member, documents });
    expect(JSON.stringify(report)).not.toMatch(/hours|storage/i);
  });
});
