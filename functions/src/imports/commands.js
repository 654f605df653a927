import { z } from 'zod';
import { HOUR_MS } from '../../domain/dates.js';
import {
  assertCanImport,
  importRequestSchema,
  MAX_HOURLY_IMPORT_COUNT,
} from '../../domain/imports/schemas.js';
import { assertProject, NO_PROJECT } from '../../domain/permissions.js';
import { consumeRateLimit } from '../consumeRateLimit.js';
import {
  runOrganizationTransaction,
  runReadOnlyTransaction,
} from '../mutations/runOrganizationTransaction.js';
import { previewRows, writeRows } from './runImport.js';

async function runWithRows({ payload, caller: { member, orgId } }, runTransaction, processRows) {
  assertCanImport(member, payload.kind);
  assertProject(member, payload.projectId ?? NO_PROJECT);
  await consumeRateLimit({
    key: `imports/${member.uid}`,
    limit: MAX_HOURLY_IMPORT_COUNT,
    windowMs: HOUR_MS,
    message: 'You’ve read a lot of files. Try again in an hour.',
  });
  // The parsers load on first use, so that they do not slow the start of every other command.
  const { parseImport } = await import('./parseImport.js');
  const { layout, rows } = await parseImport(payload);
  const result = await runTransaction(orgId, source =>
    processRows(source, { payload, member, rows }),
  );
  return { layout, ...result };
}

export const previewImport = {
  access: 'member',
  schema: importRequestSchema,
  run: request => runWithRows(request, runReadOnlyTransaction, previewRows),
};

export const applyImport = {
  access: 'member',
  schema: importRequestSchema.extend({ fingerprint: z.string().max(64) }),
  run: request => runWithRows(request, runOrganizationTransaction, writeRows),
};
