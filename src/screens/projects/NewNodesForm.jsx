import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '@postreel/functions/domain/format';
import { createId } from '@postreel/functions/domain/ids';
import {
  buildNewNodes,
  getNewNodesInput,
  newNodesFormSchema,
} from '@postreel/functions/domain/projects/nodeForm';
import { getNextEpisodeNumber } from '@postreel/functions/domain/projects/nodes';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { getLabelOptions } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showToast } from '../../components/toasts';
import { selectSortedNodes } from '../../store/projects/nodeSelectors';
import { selectProgressTable } from '../../store/projects/progressSelectors';
import { submitMutation } from '../../store/sync/thunks';
import { EpisodeCopyFields } from '../templates/EpisodeCopyFields';
import { useEpisodeCopy } from '../templates/useEpisodeCopy';
import { NodeFields } from './NodeFields';
import { ProgressDestinationField } from './ProgressDestinationField';

const MODE_OPTIONS = getLabelOptions({ episode: 'One episode', range: 'Several episodes' });
const SUBMIT_LABELS = { branch: 'Add branch', episode: 'Add episode', range: 'Add episodes' };

/** `refusedRecord` is from `useRefusedRecord`. */
export const NewNodesForm = ({ project, initialParentId, type, refusedRecord }) => {
  const projectId = project.id;
  const isEpisode = type === 'episode';
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const nodes = useSelector(state => selectSortedNodes(state, projectId));
  const refusedInput = refusedRecord.payload && getNewNodesInput(refusedRecord.payload);
  const [idPrefix] = useState(() => refusedInput?.idPrefix ?? createId());
  const form = useValidatedForm({
    schema: newNodesFormSchema,
    defaultValues: {
      mode: type,
      parentId: initialParentId,
      title: '',
      number: isEpisode ? getNextEpisodeNumber(nodes, initialParentId) : null,
      lastNumber: null,
      dueDate: null,
      intervalDayCount: 7,
      sourceNodeId: null,
      progressDestination: isEpisode ? 'first_node' : 'main_branch',
      ...refusedInput?.values,
    },
    onSubmit: createNodes,
  });
  const [mode, parentId] = useWatch({ control: form.control, name: ['mode', 'parentId'] });
  const episodeCopy = useEpisodeCopy(form, projectId);
  const { departments, rows } = useSelector(state =>
    selectProgressTable(state, projectId, parentId ?? projectId),
  );
  const startedDepartments =
    rows.length === 0 ? departments.filter(({ percent }) => percent > 0) : [];
  const branchOptions = nodes
    .filter(node => node.type === 'branch')
    .map(({ id, title }) => ({ value: id, label: title }));

  async function createNodes(values) {
    const payload = {
      projectId,
      parentId: values.parentId,
      type,
      nodes: buildNewNodes(values, idPrefix).map(episodeCopy.addStructure),
      progressDestination: values.progressDestination,
    };
    await dispatch(submitMutation('createNodes', payload));
    await refusedRecord.discardRefusedEntry();
    navigation.goBack();
    showToast(`${formatCount(payload.nodes.length, type)} added`);
  }

  const suggestNumber = nextParentId => {
    if (!form.getFieldState('number').isDirty) {
      form.resetField('number', { defaultValue: getNextEpisodeNumber(nodes, nextParentId) });
    }
  };

  return (
    <FormScreen
      form={form}
      title={isEpisode ? 'New episodes' : 'New branch'}
      submitLabel={SUBMIT_LABELS[mode]}
    >
      {isEpisode && <ChoiceField name="mode" label="How many" options={MODE_OPTIONS} />}
      {isEpisode && branchOptions.length > 0 && (
        <SelectField
          name="parentId"
          label="Branch"
          placeholder="None"
          options={branchOptions}
          isOptional
          onChange={suggestNumber}
        />
      )}
      <NodeFields mode={mode} />
      {isEpisode && <EpisodeCopyFields nodes={nodes} episodeCopy={episodeCopy} />}
      {startedDepartments.length > 0 && (
        <ProgressDestinationField
          type={type}
          isInBranch={parentId !== null}
          departments={startedDepartments}
        />
      )}
    </FormScreen>
  );
};
