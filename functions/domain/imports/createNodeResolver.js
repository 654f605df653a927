import { groupBy } from '../arrays.js';
import { createNodes } from '../projects/createNodes.js';
import { getEpisodeTitle } from '../projects/nodes.js';
import { createNotFoundRefusal, Refusal } from '../Refusal.js';
import { normalizeName } from '../schemas.js';
import { quoteCell } from './cellValues.js';
import { createUnusedId } from './recordIds.js';

/** Nodes by "title" and by "branch › title", which the deliveries report writes for a repeated one. */
function groupByName(nodes) {
  const titlesById = new Map(nodes.map(node => [node.id, node.title]));
  const entries = nodes.flatMap(node =>
    [node.title, `${titlesById.get(node.parentId) ?? ''} › ${node.title}`].map(name => ({
      name,
      node,
    })),
  );
  return groupBy(entries, entry => normalizeName(entry.name));
}

/**
 * Finds the node for each row's episode cell, among `nodes` of `project`. `scopeId` is the node in
 * which the import was opened: it takes the rows without an episode, and its branch the new episodes.
 */
export function createNodeResolver(context, { project, nodes, scopeId }) {
  const scope = nodes.find(node => node.id === scopeId);
  if (!scope && scopeId !== project.id) {
    throw createNotFoundRefusal();
  }
  const branchId = scope?.type === 'branch' ? scope.id : (scope?.parentId ?? null);
  const isInScope = node => !branchId || node.parentId === branchId;
  const episodes = nodes.filter(node => node.type === 'episode' && isInScope(node));
  const parentIds = [...new Set(episodes.map(episode => episode.parentId))];
  const parentId = parentIds.length === 1 ? parentIds[0] : branchId;
  const episodesByNumber = groupBy(episodes, episode => episode.number);
  const entriesByName = groupByName(nodes);
  const usedIds = new Set(nodes.map(node => node.id));
  const newNodesByNumber = new Map();

  function findNodes(episode, text) {
    const namedNodes = (entriesByName.get(normalizeName(text)) ?? []).map(entry => entry.node);
    const scopedNodes = namedNodes.filter(isInScope);
    if (scopedNodes.length > 0) {
      return scopedNodes;
    }
    return typeof episode === 'number' ? (episodesByNumber.get(episode) ?? []) : namedNodes;
  }

  function addEpisode(number) {
    const id = createUnusedId(context, [project.id, parentId, number], usedIds);
    newNodesByNumber.set(number, { id, title: getEpisodeTitle(number), number });
    return newNodesByNumber.get(number);
  }

  /** Returns `{ id, title }`, which may be of an episode that `buildEpisodeChanges` creates. */
  function resolveNode({ values: { episode }, texts }) {
    if (!texts.episode) {
      return scope ?? { id: project.id, title: '' };
    }
    const matches = findNodes(episode, texts.episode);
    // The report gives a bare title to a node that is in no branch.
    const candidates = matches.length > 1 ? matches.filter(node => !node.parentId) : matches;
    if (candidates.length === 1) {
      return candidates[0];
    }
    if (matches.length > 1) {
      throw new Refusal(
        'invalid',
        `Episode ${quoteCell(texts.episode)} is in several branches. Import from the branch’s Deliveries tab`,
      );
    }
    if (typeof episode !== 'number') {
      throw new Refusal('invalid', `No episode or branch is called ${quoteCell(texts.episode)}`);
    }
    return addEpisode(episode);
  }

  /** Creates those of the new episodes whose id is in `nodeIds`. */
  async function buildEpisodeChanges(nodeIds) {
    const newNodes = [...newNodesByNumber.values()]
      .filter(node => nodeIds.has(node.id))
      .map(({ id, title, number }) => ({ nodeId: id, title, number, dueDate: null }));
    const payload = { projectId: project.id, parentId, type: 'episode', nodes: newNodes };
    const changes =
      newNodes.length > 0 ? (await createNodes.getResult({ ...context, payload })).changes : [];
    return { changes, newEpisodeCount: newNodes.length };
  }

  return { resolveNode, buildEpisodeChanges };
}
