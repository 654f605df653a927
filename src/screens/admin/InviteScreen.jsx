import { useWatch } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import {
  accessSchema,
  getDefaultAccess,
  pastedAddressesSchema,
} from '@postreel/functions/domain/members/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { runCommand } from '../../store/session/callFunction';
import { AccessFields } from './AccessFields';

const schema = accessSchema.extend({ emails: pastedAddressesSchema });

export const InviteScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema,
    defaultValues: { ...getDefaultAccess('member'), emails: '' },
    onSubmit: async ({ emails, ...access }) => {
      const invites = await dispatch(runCommand('createInvites', { access, emails }));
      const unmailedAddresses = invites
        .filter(invite => invite.email && !invite.isMailed)
        .map(invite => invite.email);
      navigation.popTo('Invites', { unmailedAddresses, newestCode: invites[0].code });
    },
  });
  const hasAddresses = useWatch({ control: form.control, name: 'emails' }).trim() !== '';

  const applyRoleDefaults = role =>
    Object.entries(getDefaultAccess(role)).forEach(([name, value]) => form.setValue(name, value));

  return (
    <FormScreen
      form={form}
      title="Invite people"
      submitLabel={hasAddresses ? 'Email invites' : 'Create invite code'}
    >
      <AccessFields onRoleChange={applyRoleDefaults} />
      <TextField
        name="emails"
        label="Email addresses"
        isOptional
        hint="Paste a list and each person gets their own code. Leave it empty for one code to share yourself."
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
};
