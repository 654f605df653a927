import { useSelector } from 'react-redux';
import { BUILT_IN_TEMPLATES } from '@postreel/functions/domain/templates/builtInTemplates';
import { NumberField } from '../../components/form/NumberField';
import { RadioRowsField } from '../../components/form/RadioRowsField';
import { SelectField } from '../../components/form/SelectField';
import { IconTile } from '../../components/IconTile';
import { selectProjects } from '../../store/projects/selectors';
import { getProjectOption } from '../projects/getProjectOption';
import { StructureItems } from './StructureItems';

function getSourceOptions(kind, hasProjects) {
  return [
    {
      value: 'blank',
      label: 'Blank',
      description: 'Add what you need as you go',
      leading: <IconTile icon="note-add" tone="neutral" />,
    },
    {
      value: 'template',
      label: `${kind} template`,
      description: 'The usual departments, deliveries and checklist',
      leading: <IconTile icon="auto-awesome" />,
    },
    hasProjects && {
      value: 'project',
      label: 'An existing project',
      description: 'Its structure, without its progress',
      leading: <IconTile icon="content-copy" tone="review" />,
    },
  ].filter(Boolean);
}

/** `template` is from `useProjectTemplate`. */
export const TemplateFields = ({ template }) => {
  const { sourceType, kind, source, preview, applySource } = template;
  const projects = useSelector(selectProjects);
  return (
    <>
      <RadioRowsField
        name="source"
        label="Start from"
        options={getSourceOptions(kind, projects.length > 0)}
        onChange={applySource}
      />
      {sourceType === 'template' && (
        <NumberField
          name="nodeCount"
          label={`${BUILT_IN_TEMPLATES[kind].nodeNoun}s`}
          selectTextOnFocus
        />
      )}
      {sourceType === 'project' && (
        <SelectField
          name="sourceProjectId"
          label="Project to copy"
          options={projects.map(getProjectOption)}
          onChange={applySource}
        />
      )}
      {preview && (
        <StructureItems
          structure={preview}
          source={source}
          hint="Due dates count back from the delivery date. You can change everything later."
        />
      )}
    </>
  );
};
