import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { formatDeliveryCount } from '@postreel/functions/domain/deliveries/describeDelivery';
import {
  formatDuration,
  listCombinations,
  listNewCombinations,
} from '@postreel/functions/domain/deliveries/matrix';
import {
  aspectRatioSchema,
  durationSchema,
  languageSchema,
  matrixFieldsSchema,
} from '@postreel/functions/domain/deliveries/schemas';
import { createId } from '@postreel/functions/domain/ids';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { NodeField } from '../../components/form/NodeField';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showToast } from '../../components/toasts';
import { selectDeliveryDefaults } from '../../store/deliveries/defaults';
import { selectDocuments } from '../../store/sync/selectors';
import { submitMutation } from '../../store/sync/thunks';
import { useRefusedRecord } from '../projects/useRefusedRecord';
import { MatrixPreview } from './MatrixPreview';
import { MatrixValuesField } from './MatrixValuesField';

const DIMENSIONS = [
  {
    name: 'languages',
    label: 'Languages',
    valueLabel: 'Language',
    valueSchema: languageSchema,
    presets: ['Hindi', 'Tamil', 'Telugu', 'Kannada', 'Malayalam', 'Bengali', 'Marathi', 'English'],
  },
  {
    name: 'durations',
    label: 'Durations',
    valueLabel: 'Duration in seconds',
    valueSchema: durationSchema,
    presets: [60, 45, 30, 20, 15, 10, 6],
    formatValue: formatDuration,
  },
  {
    name: 'aspectRatios',
    label: 'Aspect ratios',
    valueLabel: 'Aspect ratio',
    valueSchema: aspectRatioSchema,
    presets: ['16:9', '9:16', '1:1', '4:5', '2.39:1'],
  },
];

// `strip` drops the ids of a refused payload.
const formSchema = matrixFieldsSchema.strip();

const EMPTY_VALUES = { name: '', format: '', languages: [], durations: [], aspectRatios: [] };

export const DeliveryMatrixScreen = ({ route: { params }, navigation }) => {
  const { payload, discardRefusedEntry } = useRefusedRecord(params.refusedEntryId);
  const { projectId, nodeId } = payload ?? params;
  const dispatch = useDispatch();
  const store = useStore();
  const deliveries = useSelector(state => selectDocuments(state, 'deliveries', projectId));
  const [idPrefix] = useState(() => payload?.idPrefix ?? createId());
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: {
      ...EMPTY_VALUES,
      ...selectDeliveryDefaults(store.getState(), projectId, nodeId),
      ...payload,
    },
    onSubmit: async values => {
      const count = listNewCombinations(values, deliveries).length;
      await dispatch(submitMutation('createDeliveryMatrix', { projectId, idPrefix, ...values }));
      await discardRefusedEntry();
      showToast(`${formatDeliveryCount(count)} added`);
      navigation.goBack();
    },
  });
  const matrix = useWatch({ control: form.control });
  const combinations = listNewCombinations(matrix, deliveries);
  const { length: count } = combinations;

  return (
    <FormScreen
      form={form}
      title="Delivery matrix"
      submitLabel={count > 0 ? `Create ${formatDeliveryCount(count)}` : 'Create deliveries'}
    >
      {DIMENSIONS.map(dimension => (
        <MatrixValuesField key={dimension.name} {...dimension} />
      ))}
      <MatrixPreview
        combinations={combinations}
        existingCount={listCombinations(matrix).length - count}
      />
      <DateField name="dueDate" label="Due date" />
      <NodeField projectId={projectId} />
      <TextField
        name="name"
        label="Start of each title"
        isOptional
        placeholder="e.g. Diwali film"
      />
      <TextField name="format" label="Format" isOptional placeholder="e.g. H.264" />
      <TextField name="recipient" label="Recipient" isOptional autoCapitalize="words" />
    </FormScreen>
  );
};
