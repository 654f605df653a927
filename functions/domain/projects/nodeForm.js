import { z } from 'zod';
import { addDays, countDaysBetween } from '../dates.js';
import { createOptionalTextSchema, idSchema } from '../schemas.js';
import { getEpisodeTitle } from './nodes.js';
import { MAX_NODE_BATCH_SIZE, nodeFieldsSchema, PROGRESS_DESTINATIONS } from './schemas.js';

const { number: optionalNumberSchema, dueDate: dueDateSchema } = nodeFieldsSchema.shape;
const numberSchema = optionalNumberSchema.unwrap();
const INTERVAL_MESSAGE = 'Enter a whole number from 0 to 90';

/** An episode without a title is named after its number. */
export const episodeFieldsSchema = z
  .object({
    title: createOptionalTextSchema(80),
    number: optionalNumberSchema,
    dueDate: dueDateSchema,
  })
  .refine(({ title, number }) => title !== '' || number !== null, {
    path: ['number'],
    error: 'Enter a number or a title',
  });

export function getNodeFields({ title, number, dueDate }) {
  return { title: title || getEpisodeTitle(number), number, dueDate };
}

const placementShape = {
  parentId: idSchema.nullable(),
  progressDestination: z.enum(PROGRESS_DESTINATIONS),
};

const episodeRangeSchema = z
  .object({
    mode: z.literal('range'),
    ...placementShape,
    number: numberSchema,
    lastNumber: numberSchema,
    dueDate: dueDateSchema,
    intervalDayCount: z.int(INTERVAL_MESSAGE).min(0, INTERVAL_MESSAGE).max(90, INTERVAL_MESSAGE),
  })
  .refine(({ number, lastNumber }) => lastNumber >= number, {
    path: ['lastNumber'],
    error: 'The last episode can’t come before the first',
  })
  .refine(({ number, lastNumber }) => lastNumber - number < MAX_NODE_BATCH_SIZE, {
    path: ['lastNumber'],
    error: `Add at most ${MAX_NODE_BATCH_SIZE} at once`,
  });

/** `mode` is `branch`, `episode` for one episode, or `range` for "episodes 1 to 12". */
export const newNodesFormSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('branch'), ...placementShape, ...nodeFieldsSchema.shape }),
  episodeFieldsSchema.safeExtend({ mode: z.literal('episode'), ...placementShape }),
  episodeRangeSchema,
]);

/** The `nodes` of a `createNodes` payload for valid form `values`. Ids are `<idPrefix>-<index>`. */
export function buildNewNodes(values, idPrefix) {
  const { mode, number, lastNumber, dueDate, intervalDayCount } = values;
  if (mode !== 'range') {
    return [{ nodeId: idPrefix, ...getNodeFields(values) }];
  }
  return Array.from({ length: lastNumber - number + 1 }, (_, index) => ({
    nodeId: `${idPrefix}-${index}`,
    ...getNodeFields({
      number: number + index,
      dueDate: dueDate && addDays(dueDate, index * intervalDayCount),
    }),
  }));
}

/** The inverse of `buildNewNodes`: the `idPrefix` and form `values` of a `createNodes` payload. */
export function getNewNodesInput({ type, nodes, progressDestination }) {
  const [{ nodeId, title, number, dueDate }, secondNode] = nodes;
  const values = { number, dueDate, ...(progressDestination && { progressDestination }) };
  if (!secondNode) {
    const isNamedAfterNumber = type === 'episode' && title === getEpisodeTitle(number);
    return { idPrefix: nodeId, values: { ...values, title: isNamedAfterNumber ? '' : title } };
  }
  return {
    idPrefix: nodeId.replace(/-0$/, ''),
    values: {
      ...values,
      mode: 'range',
      lastNumber: nodes.at(-1).number,
      ...(dueDate && { intervalDayCount: countDaysBetween(dueDate, secondNode.dueDate) }),
    },
  };
}
