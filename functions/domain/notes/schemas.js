import { createTextSchema } from '../schemas.js';

export const noteBodySchema = createTextSchema(4000, 'Write a note');
