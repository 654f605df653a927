import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';
import { dataAssetFormSchema } from '@postreel/functions/domain/dataCentre/schemas';
import { formatSize } from '@postreel/functions/domain/format';
import { createId } from '@postreel/functions/domain/ids';
import { DATA_ASSET_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { NumberField } from '../../components/form/NumberField';
import { getLabelOptions, useOnlyProjectId } from '../../components/form/options';
import { ProjectField } from '../../components/form/ProjectField';
import { TextField } from '../../components/form/TextField';
import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showToast } from '../../components/toasts';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectDataAsset } from '../../store/dataCentre/selectors';
import { useDataAssetsStatus } from '../../store/dataCentre/subscriptions';
import { submitMutation } from '../../store/sync/thunks';

const STATUS_OPTIONS = getLabelOptions(DATA_ASSET_STATUS_LABELS);

const SizeField = () => {
  const sizeGb = useWatch({ name: 'sizeGb' });
  const hint = sizeGb >= 1000 ? `That’s ${formatSize(sizeGb)}.` : '1 TB is 1000 GB.';
  return <NumberField name="sizeGb" label="Size in GB" hint={hint} inputMode="decimal" />;
};

export const DataAssetFormScreen = ({ navigation, route: { params = {} } }) => {
  const dispatch = useDispatch();
  const store = useStore();
  const onlyProjectId = useOnlyProjectId();
  const { refusedEntry, payload, discardRefusedEntry } = useRefusedEntry(params.refusedEntryId);
  const assetKey = refusedEntry?.name === 'updateDataAsset' ? payload : params;
  const [assetId] = useState(() => assetKey.assetId ?? payload?.assetId ?? createId());
  // Read once, so that the input stays if the drive is deleted while the form is open.
  const [asset] = useState(() => selectDataAsset(store.getState(), assetKey.projectId, assetId));
  // A label is checked against the stored register.
  useDataAssetsStatus();

  const {
    projectId,
    label = '',
    sizeGb = null,
    location = '',
    status = 'active',
  } = asset ? { ...asset, ...payload?.fields } : (payload ?? params);
  const form = useValidatedForm({
    schema: dataAssetFormSchema,
    defaultValues: { projectId: projectId ?? onlyProjectId, label, sizeGb, location, status },
    onSubmit: async (values, changedFields) => {
      const fields = { ...payload?.fields, ...changedFields };
      if (!asset) {
        await dispatch(submitMutation('createDataAsset', { ...values, assetId }));
        showToast(`Added ${values.label}`);
      } else if (Object.keys(fields).length > 0) {
        await dispatch(submitMutation('updateDataAsset', { projectId, assetId, fields }));
      }
      await discardRefusedEntry();
      navigation.goBack();
    },
  });

  if (assetKey.assetId && !asset) {
    return <UnavailableScreen />;
  }
  return (
    <FormScreen form={form} title={asset ? 'Edit drive' : 'New drive'} submitLabel="Save">
      <TextField
        name="label"
        label="Label"
        placeholder="e.g. HDD-014"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!asset && <ProjectField />}
      <SizeField />
      <TextField name="location" label="Location" placeholder="e.g. Vault, shelf A1" />
      <ChoiceField
        name="status"
        label="Status"
        options={STATUS_OPTIONS}
        hint={asset?.custody && 'Marking it lost ends its check-out.'}
      />
    </FormScreen>
  );
};
