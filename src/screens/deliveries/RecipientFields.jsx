import { ChoiceField } from '../../components/form/ChoiceField';
import { getLabelOptions } from '../../components/form/options';
import { TextField } from '../../components/form/TextField';
import { RECIPIENT_TYPE_LABELS } from './deliveryText';

const RECIPIENT_TYPE_OPTIONS = getLabelOptions(RECIPIENT_TYPE_LABELS);

export const RecipientFields = ({ isOptional }) => (
  <>
    <TextField name="recipient" label="Recipient" isOptional={isOptional} autoCapitalize="words" />
    <ChoiceField name="recipientType" label="Recipient is a" options={RECIPIENT_TYPE_OPTIONS} />
  </>
);
