import { formatCount, joinParts } from '@postreel/functions/domain/format';
import { ROLE_LABELS } from '@postreel/functions/domain/labels';
import { hasAllProjects } from '@postreel/functions/domain/permissions';

function formatProjectCount(count) {
  return count > 0 ? formatCount(count, 'project') : 'No projects yet';
}

/** "Member · 3 projects". */
export function describeAccess(access) {
  const projectText = hasAllProjects(access)
    ? 'All projects'
    : formatProjectCount(access.projectIds.length);
  return joinParts(ROLE_LABELS[access.role], projectText);
}
