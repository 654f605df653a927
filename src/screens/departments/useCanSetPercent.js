import { useSelector } from 'react-redux';
import { canSetPercent } from '@postreel/functions/domain/projects/setDepartmentPercent';
import { selectMember } from '../../store/members/selectors';
import { selectIsProjectActive } from '../../store/projects/nodeSelectors';

/** Returns a function that says whether the user may change a progress record, which may be null. */
export function useCanSetPercent(projectId) {
  const member = useSelector(selectMember);
  const isActive = useSelector(state => selectIsProjectActive(state, projectId));
  return record => isActive && record !== null && canSetPercent(member, record);
}
