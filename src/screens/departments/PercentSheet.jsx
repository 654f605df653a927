import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { joinParts } from '@postreel/functions/domain/format';
import { percentSchema } from '@postreel/functions/domain/projects/schemas';
import { FormSheet } from '../../components/form/FormSheet';
import { NumberField } from '../../components/form/NumberField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { selectNode } from '../../store/projects/nodeSelectors';
import { submitMutation } from '../../store/sync/thunks';
import { PercentSlider } from './PercentSlider';

const formSchema = z.object({ percent: percentSchema });

export const PercentSheet = ({ record, onClose }) => {
  const { id: progressId, projectId, nodeId, department } = record;
  const dispatch = useDispatch();
  const node = useSelector(state => selectNode(state, projectId, nodeId));
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { percent: record.percent },
    onSubmit: async ({ percent }) => {
      if (percent !== record.percent) {
        await dispatch(submitMutation('setDepartmentPercent', { projectId, progressId, percent }));
      }
      onClose();
    },
  });
  const typedPercent = useWatch({ control: form.control, name: 'percent' });

  return (
    <FormSheet
      form={form}
      title={joinParts(node?.title, department)}
      submitLabel="Save"
      onClose={onClose}
    >
      <NumberField
        name="percent"
        label="Percent done"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <PercentSlider
        label={`${department} progress`}
        percent={percentSchema.safeParse(typedPercent).data ?? record.percent}
        onChange={percent =>
          form.setValue('percent', percent, { shouldDirty: true, shouldValidate: true })
        }
      />
    </FormSheet>
  );
};
