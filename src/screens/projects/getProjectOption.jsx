import { joinParts } from '@postreel/functions/domain/format';
import { PROJECT_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { ProjectCover } from '../../components/ProjectCover';

/** An option for a list that includes archived projects, and so names each one's status. */
export function getProjectOption(project) {
  return {
    value: project.id,
    label: project.name,
    description: joinParts(project.kind, PROJECT_STATUS_LABELS[project.status]),
    leading: <ProjectCover project={project} />,
  };
}
