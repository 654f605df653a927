import { z } from 'zod';
import { createOptionalTextSchema, dateSchema, idSchema } from '../schemas.js';

export const REPORT_TYPE_LABELS = {
  project_status: 'Project status',
  deliveries: 'Deliveries',
  hours: 'Hours',
  post_report: 'Post report',
};

export const REPORT_MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };
export const REPORT_FORMATS = Object.keys(REPORT_MIME_TYPES);

/** A null `projectId` means every project that the member may open. */
export const reportRequestSchema = z
  .strictObject({
    type: z.enum(Object.keys(REPORT_TYPE_LABELS), 'Choose a report'),
    projectId: idSchema.nullable(),
    from: dateSchema,
    to: dateSchema,
    note: createOptionalTextSchema(2000),
    hasQcReasons: z.boolean(),
  })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'Choose an end date on or after the start date',
  });

/** True for the types that list rejected deliveries. */
export function canIncludeQcReasons(type) {
  return type === 'project_status' || type === 'deliveries';
}
