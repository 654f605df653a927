import { z } from 'zod';
import { assertCoordinator, assertSection, canCoordinate, hasSection } from '../permissions.js';
import { Refusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';

export const IMPORT_KINDS = ['deliveries', 'drives'];
export const MAX_ROW_COUNT = 2000;
export const MAX_COLUMN_COUNT = 100;
export const MAX_HOURLY_IMPORT_COUNT = 200;
const MAX_FILE_BYTE_COUNT = 5 * 1024 * 1024;

const TOO_LARGE_MESSAGE = 'This is larger than 5 MB. Split it, and import each part.';

export function assertFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new Refusal('too_large', TOO_LARGE_MESSAGE);
  }
}

export function canImport(member, kind) {
  return kind === 'drives' ? hasSection(member, 'data_centre') : canCoordinate(member);
}

export function assertCanImport(member, kind) {
  if (kind === 'drives') {
    assertSection(member, 'data_centre');
  } else {
    assertCoordinator(member);
  }
}

export const pastedCellsSchema = z.strictObject({
  text: z
    .string()
    .max(MAX_FILE_BYTE_COUNT, TOO_LARGE_MESSAGE)
    .refine(text => text.trim() !== '', 'Paste the cells here'),
});

const fileSchema = z.strictObject({
  fileName: z.string().max(255),
  base64: z.string().max(Math.ceil(MAX_FILE_BYTE_COUNT / 3) * 4, TOO_LARGE_MESSAGE),
});

/** The user's corrections to what was detected. A `headerRowNumber` of 0 means no header. */
const optionsSchema = z
  .strictObject({
    sheetName: z.string().max(100),
    headerRowNumber: z.int().min(0),
    columns: z.record(z.string().max(30), z.int().min(0).max(MAX_COLUMN_COUNT).nullable()),
    dateOrder: z.enum(['day_first', 'month_first']),
  })
  .partial();

/** With a null `projectId`, each row names its project. `nodeId` is where the import was opened. */
export const importRequestSchema = z.strictObject({
  kind: z.enum(IMPORT_KINDS),
  projectId: idSchema.nullable(),
  nodeId: idSchema.nullable(),
  source: z.union([fileSchema, pastedCellsSchema]),
  options: optionsSchema,
});
