import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  hasUniqueNames,
} from '../schemas.js';

export const PROJECT_KINDS = ['Film', 'Series', 'TVC', 'Animation'];
export const PROJECT_STATUSES = ['planning', 'in_post', 'delivered', 'archived'];
export const MAX_DEPARTMENT_COUNT = 20;
export const MAX_DEPARTMENT_NAME_LENGTH = 40;
export const MAX_NODE_COUNT = 300;
export const MAX_TEAM_SIZE = 200;

export const departmentNameSchema = createTextSchema(
  MAX_DEPARTMENT_NAME_LENGTH,
  'Enter a department name',
);

export const departmentsSchema = z
  .array(departmentNameSchema)
  .max(MAX_DEPARTMENT_COUNT, `Choose at most ${MAX_DEPARTMENT_COUNT} departments`)
  .refine(hasUniqueNames, 'Each department can be listed once');

export const projectFieldsSchema = z.strictObject({
  name: createTextSchema(80, 'Enter a project name'),
  kind: z.enum(PROJECT_KINDS, 'Choose a kind'),
  client: createOptionalTextSchema(80),
  startDate: dateSchema,
  deliveryDate: dateSchema,
  departments: departmentsSchema,
});

export const nodeFieldsSchema = z.strictObject({
  title: createTextSchema(80, 'Enter a title'),
  number: z
    .int('Enter a whole number')
    .min(0, 'Use 0 or more')
    .max(9999, 'Use at most 9999')
    .nullable(),
  dueDate: dateSchema.nullable(),
});

export const percentSchema = z
  .int('Enter a whole number from 0 to 100')
  .min(0, 'Enter a whole number from 0 to 100')
  .max(100, 'Enter a whole number from 0 to 100');

export const NODE_TYPES = ['branch', 'episode'];
export const MAX_NODE_BATCH_SIZE = 100;

/** Where the progress of a project or branch goes when it gets its first nodes. */
export const PROGRESS_DESTINATIONS = ['main_branch', 'first_node', 'discard'];
