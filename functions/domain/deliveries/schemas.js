import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  hasUniqueNames,
  idSchema,
  timeSchema,
} from '../schemas.js';

export const DELIVERY_STATUSES = ['pending', 'sent', 'accepted', 'rejected'];
const RECIPIENT_TYPES = ['client', 'vendor'];
export const MAX_BULK_COUNT = 500;
export const MAX_QC_NOTE_COUNT = 100;
const MAX_QC_NOTE_LENGTH = 500;
const MAX_QC_NOTES_LENGTH = 8000;
const MAX_MATRIX_VALUE_COUNT = 24;

const LINK_PATTERN = /^https?:\/\/[^\s/?#]+\S*$/i;

export const deliveryKeyShape = { projectId: idSchema, deliveryId: idSchema };

/** The version that the user saw when they changed a delivery's status. */
export const versionSchema = z.int().min(1);

export const deliveryFieldsSchema = z.strictObject({
  nodeId: idSchema,
  title: createTextSchema(120, 'Enter a title'),
  format: createOptionalTextSchema(80),
  recipient: createOptionalTextSchema(80),
  recipientType: z.enum(RECIPIENT_TYPES, 'Choose client or vendor'),
  dueDate: dateSchema,
  dueTime: timeSchema.nullable(),
  assigneeUid: idSchema.nullable(),
  link: createOptionalTextSchema(2000).refine(
    link => link === '' || LINK_PATTERN.test(link),
    'Enter a link that starts with https:// or http://',
  ),
});

const rejectionReasonSchema = createTextSchema(500, 'Say why it was rejected');

const qcNoteSchema = z.strictObject({
  id: idSchema.max(32),
  timecode: z.string().max(32),
  text: z
    .string()
    .trim()
    .min(1, 'Write what is wrong after each timecode')
    .max(MAX_QC_NOTE_LENGTH, `Keep each line to ${MAX_QC_NOTE_LENGTH} characters`),
});

const qcNotesSchema = z
  .array(qcNoteSchema)
  .max(MAX_QC_NOTE_COUNT, `Paste at most ${MAX_QC_NOTE_COUNT} notes`)
  .refine(
    notes => notes.reduce((sum, note) => sum + note.text.length, 0) <= MAX_QC_NOTES_LENGTH,
    `Use at most ${MAX_QC_NOTES_LENGTH} characters`,
  );

export const rejectionSchema = z.strictObject({
  reason: rejectionReasonSchema,
  qcNotes: qcNotesSchema,
});

/** A new status with what it needs. Returning to `pending` starts the next version. */
export const transitionSchema = z.discriminatedUnion('status', [
  z.strictObject({ status: z.enum(['sent', 'accepted']) }),
  rejectionSchema.extend({ status: z.literal('rejected') }),
  z.strictObject({ status: z.literal('pending'), dueDate: dateSchema }),
]);

export const languageSchema = createTextSchema(30, 'Enter a language');

export const durationSchema = z
  .int('Enter a whole number of seconds')
  .min(1, 'Use 1 second or more')
  .max(86400, 'Use at most 86400 seconds');

export const aspectRatioSchema = z
  .string()
  .trim()
  .regex(/^\d{1,2}(\.\d{1,2})?:\d{1,2}$/, 'Enter a ratio like 4:5 or 2.39:1');

function createMatrixValuesSchema(valueSchema) {
  return z
    .array(valueSchema)
    .max(MAX_MATRIX_VALUE_COUNT, `Choose at most ${MAX_MATRIX_VALUE_COUNT}`)
    .refine(values => hasUniqueNames(values.map(String)), 'Each can be listed once');
}

export const matrixFieldsSchema = deliveryFieldsSchema
  .pick({ nodeId: true, format: true, recipient: true, dueDate: true })
  .extend({
    name: createOptionalTextSchema(60),
    languages: createMatrixValuesSchema(languageSchema),
    durations: createMatrixValuesSchema(durationSchema),
    aspectRatios: createMatrixValuesSchema(aspectRatioSchema),
  });
