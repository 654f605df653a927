import { z } from 'zod';
import { createTextSchema } from '../schemas.js';

export const MAX_CHECKLIST_SIZE = 100;
export const CHECKLIST_SIZE_MESSAGE = `A checklist holds at most ${MAX_CHECKLIST_SIZE} items`;

export const checklistTextSchema = createTextSchema(200, 'Enter what to check');

export const checklistTextsSchema = z
  .array(checklistTextSchema)
  .max(MAX_CHECKLIST_SIZE, CHECKLIST_SIZE_MESSAGE);

/** Parses text with one item on each line into a list of texts. */
export const checklistLinesSchema = z
  .string()
  .transform(text => text.split('\n').filter(line => line.trim() !== ''))
  .pipe(checklistTextsSchema.min(1, 'Enter what to check'));
