import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import {
  mergeNames,
  subtractNames,
  SUGGESTED_DEPARTMENTS,
} from '@postreel/functions/domain/projects/departments';
import { createNotFoundRefusal } from '@postreel/functions/domain/Refusal';
import {
  buildTemplateStructure,
  copyProjectStructure,
} from '@postreel/functions/domain/templates/buildStructure';
import { BUILT_IN_TEMPLATES } from '@postreel/functions/domain/templates/builtInTemplates';
import { templateNodeCountSchema } from '@postreel/functions/domain/templates/projectForm';
import { excludeItems } from '@postreel/functions/domain/templates/structureItems';
import { selectProject } from '../../store/projects/selectors';
import { useStructureSource } from './useStructureSource';

const WATCHED_FIELDS = ['source', 'sourceProjectId', 'kind', 'nodeCount', 'startDate'];

/** What the new project `projectId` of `form` starts from: nothing, a template or another project. */
export function useProjectTemplate(form, projectId) {
  const store = useStore();
  const [sourceType, sourceProjectId, kind, nodeCount, startDate] = useWatch({
    control: form.control,
    name: WATCHED_FIELDS,
  });
  const source = useStructureSource(sourceType === 'project' ? sourceProjectId : null);
  const [departments, setDepartments] = useState([]);

  function buildFullStructure(target) {
    if (sourceType === 'template') {
      return buildTemplateStructure(
        kind,
        templateNodeCountSchema.safeParse(nodeCount).data ?? 0,
        target,
      );
    }
    return source.records && copyProjectStructure(source.records, target);
  }

  function buildStructure(target) {
    source.assertLoaded('sourceProjectId');
    const structure = buildFullStructure(target);
    if (!structure) {
      throw createNotFoundRefusal();
    }
    return excludeItems(structure, source.excludedKeys);
  }

  /** Replaces the previous source's departments with the current one's, and keeps the user's own. */
  function applySource() {
    const values = form.getValues();
    const nextDepartments = {
      blank: [],
      template: SUGGESTED_DEPARTMENTS[values.kind],
      project: selectProject(store.getState(), values.sourceProjectId)?.departments ?? [],
    }[values.source];
    const ownDepartments = subtractNames(values.departments, departments);
    form.setValue('departments', mergeNames(nextDepartments, ownDepartments), {
      shouldDirty: true,
    });
    form.setValue('nodeCount', BUILT_IN_TEMPLATES[values.kind].defaultNodeCount);
    setDepartments(nextDepartments);
    source.includeAll();
  }

  // The list of items shows no dates, so it does not wait for a delivery date.
  const preview = buildFullStructure({ projectId, client: '', startDate, deliveryDate: startDate });
  return { sourceType, kind, source, departments, preview, applySource, buildStructure };
}
