import { buildRejectionNotifications } from '../deliveries/transitions.js';
import { joinParts } from '../format.js';
import { lockNodes } from '../projects/nodes.js';
import { createNodeResolver } from './createNodeResolver.js';
import { getNaturalKey, matchDeliveries } from './matchDeliveries.js';
import { buildOutcome, catchRowRefusal } from './outcomes.js';
import { planDeliveryUpdate, planNewDelivery } from './planDeliveryRow.js';
import { createUnusedId, getNaturalId } from './recordIds.js';

function assignNode(context, row, node) {
  const values = { ...row.values, nodeId: node.id };
  const id = getNaturalId(context, getNaturalKey(values));
  return { ...row, title: joinParts(node.title, row.title), values: { ...values, id } };
}

function planRows(context, project, rows, deliveries) {
  const deliveriesByRow = matchDeliveries(rows, deliveries);
  const usedIds = new Set(deliveries.map(delivery => delivery.id));
  const rowNumbersById = new Map(
    [...deliveriesByRow.keys()].map(row => [row.values.id, row.rowNumber]),
  );

  function planRow(row) {
    if (deliveriesByRow.has(row)) {
      return planDeliveryUpdate(context, row, deliveriesByRow.get(row));
    }
    if (rowNumbersById.has(row.values.id)) {
      return buildOutcome(
        row,
        'faulty',
        `Same delivery as row ${rowNumbersById.get(row.values.id)}`,
      );
    }
    rowNumbersById.set(row.values.id, row.rowNumber);
    const id = createUnusedId(context, getNaturalKey(row.values), usedIds);
    return planNewDelivery(context, row, { id, projectId: project.id });
  }

  return Promise.all(rows.map(row => catchRowRefusal(row, () => planRow(row))));
}

function buildImportNotifications(context, project, changes, deliveries) {
  const rejectedIds = new Set(
    changes.filter(change => change.fields.status === 'rejected').map(change => change.id),
  );
  const rejectedDeliveries = deliveries.filter(delivery => rejectedIds.has(delivery.id));
  return rejectedDeliveries.length > 0
    ? buildRejectionNotifications(context, project, rejectedDeliveries)
    : [];
}

/** Returns an outcome for each of `rows`, and the `changes` that belong to no single row. */
export async function planDeliveries(context, project, rows) {
  const { reader, payload } = context;
  const nodes = await lockNodes(reader, project.id);
  await reader.acquireLock(`deliveries-${project.id}`);
  const deliveries = await reader.listDocuments('deliveries', [['projectId', '==', project.id]]);
  // A file that names its project, as the deliveries report does, describes the whole project.
  const scopeId = (!('project' in rows[0].values) && payload.nodeId) || project.id;
  const resolver = createNodeResolver(context, { project, nodes, scopeId });

  const results = await Promise.all(
    rows.map(row =>
      catchRowRefusal(row, () => assignNode(context, row, resolver.resolveNode(row))),
    ),
  );
  const resolvedRows = results.filter(result => result.type !== 'faulty');
  const outcomes = await planRows(context, project, resolvedRows, deliveries);
  const rowChanges = outcomes.flatMap(outcome => outcome.changes);
  const episodes = await resolver.buildEpisodeChanges(
    new Set(rowChanges.map(change => change.fields.nodeId)),
  );
  return {
    outcomes: [...outcomes, ...results.filter(result => result.type === 'faulty')],
    changes: [
      ...episodes.changes,
      ...(await buildImportNotifications(context, project, rowChanges, deliveries)),
    ],
    newEpisodeCount: episodes.newEpisodeCount,
  };
}
