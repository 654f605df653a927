import { z } from 'zod';
import { buildDelete, buildUpsert, isLiveDocument } from '../../domain/changes.js';
import { HOUR_MS } from '../../domain/dates.js';
import { getMediaKeyPrefix } from '../../domain/media/keys.js';
import { NO_PROJECT } from '../../domain/permissions.js';
import { createForbiddenRefusal, createNotFoundRefusal } from '../../domain/Refusal.js';
import { assertReportAccess, canOpenReport } from '../../domain/reports/access.js';
import { buildPreview } from '../../domain/reports/buildPreview.js';
import { ALL_PROJECTS_LABEL, getReportFileName } from '../../domain/reports/describeReport.js';
import {
  REPORT_FORMATS,
  REPORT_MIME_TYPES,
  reportRequestSchema,
} from '../../domain/reports/schemas.js';
import { consumeRateLimit } from '../consumeRateLimit.js';
import { readDocument } from '../documents.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { writeChanges } from '../mutations/writeChanges.js';
import { loadReport } from './loadReport.js';

const MAX_HOURLY_REPORT_COUNT = 200;

const reportIdSchema = z.string().regex(/^[A-Za-z0-9]{1,40}$/, 'Choose a report');

function consumeReportLimit({ uid }) {
  return consumeRateLimit({
    key: `reports/${uid}`,
    limit: MAX_HOURLY_REPORT_COUNT,
    windowMs: HOUR_MS,
    message: 'You’ve prepared a lot of reports. Try again in an hour.',
  });
}

/** The renderers load on first use, so that fonts and WebAssembly delay no other command. */
async function renderFile(report, format) {
  return format === 'pdf'
    ? (await import('./pdf/renderPdf.js')).renderPdf(report)
    : (await import('./renderCsv.js')).renderCsv(report);
}

function writeReportChange({ orgId }, change) {
  return runOrganizationTransaction(orgId, source => writeChanges(source, [change]));
}

async function loadOwnReport(caller, reportId) {
  const report = await readDocument(caller, 'reports', reportId);
  if (!isLiveDocument(report) || report.createdBy !== caller.uid) {
    throw createNotFoundRefusal();
  }
  return report;
}

/** The record stores no name, because its creator can still read it after losing the project. */
async function getSharedFile(caller, report, mediaStore) {
  if (!canOpenReport(caller.member, report)) {
    throw createForbiddenRefusal('You no longer have access to everything in this report.');
  }
  const project =
    report.projectId === NO_PROJECT
      ? null
      : await readDocument(caller, 'projects', report.projectId);
  return {
    url: await mediaStore.getDownloadUrl(report.fileKey),
    fileName: getReportFileName(report, project?.name ?? ALL_PROJECTS_LABEL),
    mimeType: REPORT_MIME_TYPES[report.format],
  };
}

async function createReport(caller, { reportId, request, format }, mediaStore) {
  await consumeReportLimit(caller);
  const content = await loadReport(caller, request, format);
  const fileKey = `${getMediaKeyPrefix(caller, 'reports')}/${reportId}`;
  await mediaStore.putObject(fileKey, await renderFile(content, format), REPORT_MIME_TYPES[format]);
  const change = buildUpsert('reports', {
    id: reportId,
    projectId: request.projectId ?? NO_PROJECT,
    type: request.type,
    from: request.from,
    to: request.to,
    format,
    fileKey,
    createdBy: caller.uid,
    rowCount: content.rowCount,
    projectIds: content.projectIds,
    ...content.scope,
  });
  const [{ document }] = await writeReportChange(caller, change);
  return document;
}

export const previewReport = {
  access: 'member',
  schema: z.strictObject({ request: reportRequestSchema }),
  async run({ payload: { request }, caller }) {
    assertReportAccess(caller.member, request, 'preview');
    await consumeReportLimit(caller);
    return buildPreview(await loadReport(caller, request, null));
  },
};

/** Repeating a `reportId` returns the stored file, so a retry adds nothing to the history. */
export const exportReport = {
  access: 'member',
  schema: z.strictObject({
    reportId: reportIdSchema,
    request: reportRequestSchema,
    format: z.enum(REPORT_FORMATS, 'Choose PDF or CSV'),
  }),
  async run({ payload, caller, gateways: { mediaStore } }) {
    assertReportAccess(caller.member, payload.request, `export_${payload.format}`);
    const report = (await readDocument(caller, 'reports', payload.reportId))
      ? await loadOwnReport(caller, payload.reportId)
      : await createReport(caller, payload, mediaStore);
    return {
      file: await getSharedFile(caller, report, mediaStore),
      records: [{ collection: 'reports', document: report }],
    };
  },
};

export const downloadReport = {
  access: 'member',
  schema: z.strictObject({ reportId: reportIdSchema }),
  async run({ payload, caller, gateways: { mediaStore } }) {
    const report = await loadOwnReport(caller, payload.reportId);
    return { file: await getSharedFile(caller, report, mediaStore) };
  },
};

export const deleteReport = {
  access: 'member',
  schema: z.strictObject({ reportId: reportIdSchema }),
  async run({ payload, caller, gateways: { mediaStore } }) {
    const report = await loadOwnReport(caller, payload.reportId);
    await mediaStore.removeObject(report.fileKey);
    return { records: await writeReportChange(caller, buildDelete('reports', report)) };
  },
};
