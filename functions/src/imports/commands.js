import { z } from 'zod';
import { assertCanImport, importRequestSchema } from '../../domain/imports/schemas.js';
import { assertProject, NO_PROJECT } from '../../domain/permissions.js';
import { runOrganizationTransaction } from '../mutations/runOrganizationTransaction.js';
import { previewRows, writeRows } from './runImport.js';

async function runWithRows({ payload, caller: { member, orgId } }, processRows) {
  assertCanImport(member, payload.kind);
  assertProject(member, payload.projectId ?? NO_PROJECT);
  // The parsers load on first use, so that they do not slow the start of every other command.
  const { parseImport } = await import('./parseImport.js');
  const { layout, rows } = await parseImport(payload);
  const result = await runOrganizationTransaction(orgId, source =>
    processRows(source, { payload, member, rows }),
  );
  return { layout, ...result };
}

export const previewImport = {
  access: 'member',
  schema: importRequestSchema,
  run: request => runWithRows(request, previewRows),
};

export const applyImport = {
  access: 'member',
  schema: importRequestSchema.extend({ fingerprint: z.string().max(64) }),
  run: request => runWithRows(request, writeRows),
};
