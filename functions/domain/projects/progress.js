export function getMeanPercent(records) {
  if (records.length === 0) {
    return 0;
  }
  return Math.round(records.reduce((sum, record) => sum + record.percent, 0) / records.length);
}

/** The fields that a node, or a project without nodes, stores about its departments' progress. */
export function summarizeProgress(progressRecords) {
  const leadUids = progressRecords.map(record => record.leadUid).filter(Boolean);
  return { percent: getMeanPercent(progressRecords), leadUids: [...new Set(leadUids)] };
}

/** The nodes that have departments: episodes, and branches that hold no episode. */
export function getLeafNodes(nodes) {
  const parentIds = new Set(nodes.map(node => node.parentId));
  return nodes.filter(node => !parentIds.has(node.id));
}

/** `nodes` are all nodes of the project. A branch that holds episodes shows their mean. */
export function getNodePercent(node, nodes) {
  const children = nodes.filter(child => child.parentId === node.id);
  return children.length > 0 ? getMeanPercent(children) : node.percent;
}

/** Phones do not sync the nodes of archived projects, so archiving stores the final percent. */
export function getProjectPercent(project, nodes) {
  if (project.status === 'archived') {
    return project.archivedPercent;
  }
  return nodes.length > 0 ? getMeanPercent(getLeafNodes(nodes)) : project.percent;
}
