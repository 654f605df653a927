import { formatCount, joinParts } from '@postreel/functions/domain/format';
import { ROLE_LABELS } from '@postreel/functions/domain/labels';
import { hasAllProjects } from '@postreel/functions/domain/permissions';

/** "Member · 3 projects". */
export function describeAccess(access) {
  return joinParts(
    ROLE_LABELS[access.role],
    hasAllProjects(access) ? 'All projects' : formatCount(access.projectIds.length, 'project'),
  );
}
