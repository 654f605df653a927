import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { deliveryFieldsSchema } from '@postreel/functions/domain/deliveries/schemas';
import { createId } from '@postreel/functions/domain/ids';
import { idSchema } from '@postreel/functions/domain/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showToast } from '../../components/toasts';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectDeliveryDefaults } from '../../store/deliveries/defaults';
import { useDelivery } from '../../store/deliveries/useDelivery';
import { submitMutation } from '../../store/sync/thunks';
import { useRefusedRecord } from '../projects/useRefusedRecord';
import { DeliveryFields } from './DeliveryFields';

// `strip` drops the fields of a record or a refused payload that the form does not edit.
const formSchema = deliveryFieldsSchema.extend({ projectId: idSchema }).strip();

const EMPTY_VALUES = {
  title: '',
  format: '',
  recipientType: 'client',
  dueTime: null,
  assigneeUid: null,
  link: '',
};

const NewDeliveryForm = ({ navigation, params: { projectId = null, nodeId }, refusedRecord }) => {
  const { payload, discardRefusedEntry } = refusedRecord;
  const dispatch = useDispatch();
  const store = useStore();
  const [deliveryId] = useState(() => payload?.deliveryId ?? createId());
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: {
      ...EMPTY_VALUES,
      ...selectDeliveryDefaults(store.getState(), projectId, nodeId),
      projectId,
      ...payload,
    },
    onSubmit: async values => {
      await dispatch(submitMutation('createDelivery', { ...values, deliveryId }));
      await discardRefusedEntry();
      showToast('Delivery added');
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="New delivery" submitLabel="Add delivery">
      <DeliveryFields hasProjectField={!projectId} />
    </FormScreen>
  );
};

const EditDeliveryForm = ({ navigation, delivery, refusedRecord }) => {
  const refusedFields = refusedRecord.payload?.fields;
  const dispatch = useDispatch();
  const key = { projectId: delivery.projectId, deliveryId: delivery.id };
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { ...delivery, ...refusedFields },
    onSubmit: async (values, changedFields) => {
      const fields = { ...refusedFields, ...changedFields };
      if (Object.keys(fields).length > 0) {
        await dispatch(submitMutation('updateDelivery', { ...key, fields }));
      }
      await refusedRecord.discardRefusedEntry();
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title="Edit delivery" submitLabel="Save">
      <DeliveryFields />
    </FormScreen>
  );
};

export const DeliveryFormScreen = ({ route: { params = {} }, navigation }) => {
  const refusedRecord = useRefusedRecord(params.refusedEntryId);
  const key = refusedRecord.payload?.fields ? refusedRecord.payload : params;
  const { delivery, status } = useDelivery(key);
  if (!key.deliveryId) {
    return (
      <NewDeliveryForm navigation={navigation} params={params} refusedRecord={refusedRecord} />
    );
  }
  return delivery ? (
    <EditDeliveryForm navigation={navigation} delivery={delivery} refusedRecord={refusedRecord} />
  ) : (
    <UnavailableScreen status={status} />
  );
};
