import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectSortedNodes } from '../../store/projects/nodeSelectors';
import { SelectField } from './SelectField';

function buildNodeOptions(nodes) {
  const titlesById = new Map(nodes.map(node => [node.id, node.title]));
  return nodes.map(({ id, title, parentId }) => ({
    value: id,
    label: title,
    description: titlesById.get(parentId),
  }));
}

/** The form's `nodeId`, which is `projectId` for the whole project. Absent without nodes. */
export const NodeField = ({ projectId }) => {
  const nodes = useSelector(state => selectSortedNodes(state, projectId));
  const options = useMemo(() => buildNodeOptions(nodes), [nodes]);
  return (
    options.length > 0 && (
      <SelectField
        name="nodeId"
        label="Episode or branch"
        placeholder="Whole project"
        options={options}
        emptyValue={projectId}
        isOptional
      />
    )
  );
};
