import { getEpisodeTitle } from '@postreel/functions/domain/projects/nodes';

/** False for an episode that is only named after its number. */
export function hasOwnTitle(node) {
  return node.type === 'branch' || node.title !== getEpisodeTitle(node.number);
}

export function getNodeTypeLabel({ type, number }) {
  if (type === 'branch') {
    return 'Branch';
  }
  return number === null ? 'Episode' : getEpisodeTitle(number);
}

/** "Ep 3", "3. The Flood" or "Reel 2". */
export function getShortLabel(node) {
  if (!hasOwnTitle(node)) {
    return `Ep ${node.number}`;
  }
  return node.type === 'episode' && node.number !== null
    ? `${node.number}. ${node.title}`
    : node.title;
}
