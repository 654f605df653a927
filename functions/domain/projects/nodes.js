import { formatCount } from '../format.js';
import { Refusal } from '../Refusal.js';

export function getEpisodeTitle(number) {
  return `Episode ${number}`;
}

export function formatNodeCount(count, type) {
  return formatCount(count, type, type === 'branch' ? 'branches' : 'episodes');
}

export function listNodes(reader, projectId) {
  return reader.listDocuments('nodes', [['projectId', '==', projectId]]);
}

/** Takes the lock that every change to a project's nodes or departments holds, and lists the nodes. */
export async function lockNodes(reader, projectId) {
  await reader.acquireLock(`nodes-${projectId}`);
  return listNodes(reader, projectId);
}

/** The nodes below `nodeId`, which is a node's id or the project's. */
export function getDescendants(nodes, nodeId) {
  return nodes.filter(node => node.projectId === nodeId || node.parentId === nodeId);
}

/** Episodes come before branches. Each sorts by number, then by creation, then by title. */
function compareNodes(left, right) {
  return (
    Number(left.type === 'branch') - Number(right.type === 'branch') ||
    (left.number ?? Number.MAX_SAFE_INTEGER) - (right.number ?? Number.MAX_SAFE_INTEGER) ||
    left.createdAt - right.createdAt ||
    (left.title < right.title ? -1 : 1)
  );
}

/** The nodes in display order, each branch followed by its episodes. */
export function sortNodes(nodes) {
  const sortedNodes = [...nodes].sort(compareNodes);
  const branchIds = new Set(nodes.filter(node => node.type === 'branch').map(node => node.id));
  return sortedNodes
    .filter(node => !branchIds.has(node.parentId))
    .flatMap(node =>
      node.type === 'branch'
        ? [node, ...sortedNodes.filter(child => child.parentId === node.id)]
        : [node],
    );
}

export function getEpisodes(nodes, parentId) {
  return nodes.filter(node => node.type === 'episode' && node.parentId === parentId);
}

export function getNextEpisodeNumber(nodes, parentId) {
  return Math.max(0, ...getEpisodes(nodes, parentId).map(episode => episode.number ?? 0)) + 1;
}

/** `episodes` share one parent. */
export function assertUniqueNumbers(episodes) {
  const numbers = episodes.map(episode => episode.number).filter(number => number !== null);
  const duplicate = numbers.find((number, index) => numbers.indexOf(number) !== index);
  if (duplicate !== undefined) {
    throw new Refusal('duplicate_episode', `Episode ${duplicate} already exists`, {
      field: 'number',
    });
  }
}
