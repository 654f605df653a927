import { NO_PROJECT } from '@postreel/functions/domain/permissions';
import { getProjectColor } from '../../components/ProjectCover';
import { useColors } from '../../theme/useColors';

/** Its project's colour, or grey for leave, maintenance and the booking of a hidden project. */
export function useBookingColor({ projectId }) {
  const { muted } = useColors();
  return projectId === NO_PROJECT ? muted : getProjectColor(projectId);
}
