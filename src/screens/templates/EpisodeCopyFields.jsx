import { SelectField } from '../../components/form/SelectField';
import { StructureItems } from './StructureItems';

/** `episodeCopy` is from `useEpisodeCopy`. Renders nothing while `nodes` hold no episode. */
export const EpisodeCopyFields = ({ nodes, episodeCopy: { source, preview } }) => {
  const titlesById = new Map(nodes.map(node => [node.id, node.title]));
  const options = nodes
    .filter(node => node.type === 'episode')
    .map(({ id, title, parentId }) => ({
      value: id,
      label: title,
      description: titlesById.get(parentId),
    }));
  if (options.length === 0) {
    return null;
  }
  return (
    <>
      <SelectField
        name="sourceNodeId"
        label="Copy structure from"
        hint="Its departments, deliveries and checklist, without their progress"
        options={options}
        isOptional
        onChange={source.includeAll}
      />
      {preview && (
        <StructureItems
          structure={preview}
          source={source}
          hint="Deliveries keep their distance to the episode’s due date."
        />
      )}
    </>
  );
};
