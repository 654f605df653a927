import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { selectCanCoordinate } from '../../store/members/selectors';
import { selectProjectRange } from '../../store/reports/selectors';

/** Functions that open the records behind each part of a post report, by the part's name. */
export function useRecordLinks(projectId) {
  const navigation = useNavigation();
  const canCoordinate = useSelector(selectCanCoordinate);
  const range = useSelector(state => selectProjectRange(state, projectId));
  const openTab = (tab, nodeId) => navigation.push('Project', { projectId, nodeId, tab });
  return {
    progress: nodeId => openTab('Departments', nodeId),
    deliveries: () => openTab('Deliveries'),
    checklist: nodeId => openTab('Checklists', nodeId === projectId ? undefined : nodeId),
    tasks: (filter = 'open') => navigation.navigate('ProjectTasks', { projectId, filter }),
    hours: () =>
      canCoordinate
        ? navigation.navigate('TeamHours', { projectId, ...range })
        : navigation.navigate('WorkHours'),
    storage: () => navigation.navigate('DataCentre', { projectId }),
  };
}
