import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { copyNodeContents } from '@postreel/functions/domain/templates/buildStructure';
import { excludeContents } from '@postreel/functions/domain/templates/structureItems';
import { selectNode } from '../../store/projects/nodeSelectors';
import { selectProgressTable } from '../../store/projects/progressSelectors';
import { useStructureSource } from './useStructureSource';

/** Copies the structure of the episode that the `sourceNodeId` field of `form` names, if any. */
export function useEpisodeCopy(form, projectId) {
  const sourceNodeId = useWatch({ control: form.control, name: 'sourceNodeId' });
  const node = useSelector(state => selectNode(state, projectId, sourceNodeId));
  const { departments } = useSelector(state =>
    selectProgressTable(state, projectId, node?.id ?? projectId),
  );
  const source = useStructureSource(node ? projectId : null);
  const copyContents = dueDate => copyNodeContents({ ...source.records, node }, dueDate);

  function addStructure(newNode) {
    if (!node) {
      return newNode;
    }
    source.assertLoaded('sourceNodeId');
    return {
      ...newNode,
      departments: departments.map(department => department.name),
      ...excludeContents(copyContents(newNode.dueDate), source.excludedKeys),
    };
  }

  return { source, preview: node && copyContents(null), addStructure };
}
