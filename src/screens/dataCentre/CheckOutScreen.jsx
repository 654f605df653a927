import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { checkOutFieldsSchema } from '@postreel/functions/domain/dataCentre/schemas';
import { addDays } from '@postreel/functions/domain/dates';
import { createId } from '@postreel/functions/domain/ids';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { useMemberOptions } from '../../components/form/options';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useRefusedEntry } from '../../components/form/useRefusedEntry';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { selectToday } from '../../store/clock/clockSlice';
import { selectDataAsset } from '../../store/dataCentre/selectors';
import { selectUid } from '../../store/session/sessionSlice';
import { submitMutation } from '../../store/sync/thunks';

const DEFAULT_CHECK_OUT_DAY_COUNT = 7;
const HOLDER_OPTIONS = [
  { value: 'member', label: 'Studio member', icon: 'person' },
  { value: 'vendor', label: 'Outside vendor', icon: 'local-shipping' },
];

const HolderFields = () => {
  const memberOptions = useMemberOptions();
  return useWatch({ name: 'holderType' }) === 'member' ? (
    <SelectField name="holderUid" label="Member" options={memberOptions} />
  ) : (
    <>
      <TextField name="vendorName" label="Vendor" autoCapitalize="words" />
      <TextField name="vendorPhone" label="Phone" isOptional inputMode="tel" />
      <TextField
        name="docketNumber"
        label="Docket number"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
};

export const CheckOutScreen = ({ navigation, route: { params } }) => {
  const dispatch = useDispatch();
  const { payload, discardRefusedEntry } = useRefusedEntry(params.refusedEntryId);
  const { projectId, assetId } = payload ?? params;
  const label = useSelector(state => selectDataAsset(state, projectId, assetId)?.label ?? 'drive');
  const form = useValidatedForm({
    schema: checkOutFieldsSchema,
    defaultValues: {
      holderType: 'member',
      holderUid: useSelector(selectUid),
      vendorName: '',
      vendorPhone: '',
      docketNumber: '',
      dueBackDate: addDays(useSelector(selectToday), DEFAULT_CHECK_OUT_DAY_COUNT),
      ...payload?.fields,
    },
    onSubmit: async fields => {
      await dispatch(
        submitMutation('checkOutDataAsset', { projectId, assetId, custodyId: createId(), fields }),
      );
      await discardRefusedEntry();
      navigation.goBack();
    },
  });
  return (
    <FormScreen form={form} title={`Check out ${label}`} submitLabel="Check out">
      <ChoiceField name="holderType" label="Who is taking it" options={HOLDER_OPTIONS} />
      <HolderFields />
      <DateField name="dueBackDate" label="Due back" />
    </FormScreen>
  );
};
