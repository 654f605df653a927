import { buildCreate } from '../changes.js';

/** One unticked item for each of `texts`. Ids are `<idPrefix>-<index>`. */
export function buildChecklistCreates({ projectId, nodeId, idPrefix, texts, firstPosition = 0 }) {
  return texts.map((text, index) =>
    buildCreate('checklistItems', {
      id: `${idPrefix}-${index}`,
      projectId,
      nodeId,
      text,
      done: false,
      doneBy: null,
      doneAt: null,
      position: firstPosition + index,
    }),
  );
}
