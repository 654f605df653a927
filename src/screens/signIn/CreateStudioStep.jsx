import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { organizationNameSchema } from '@postreel/functions/domain/members/schemas';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { runIdentityCommand } from '../../store/session/thunks';
import { OnboardingLayout } from './OnboardingLayout';

const schema = z.object({ name: organizationNameSchema });

export const CreateStudioStep = ({ onBack }) => {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema,
    defaultValues: { name: '' },
    onSubmit: values => dispatch(runIdentityCommand('createOrganization', values)),
  });

  return (
    <OnboardingLayout
      form={form}
      title="Create your studio"
      message="You’ll be its admin, and can invite your team next."
      submitLabel="Create studio"
      footer={<Button variant="link" label="I have an invite code" onPress={onBack} />}
    >
      <TextField
        name="name"
        label="Studio name"
        hint="Clients see it on your reports."
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </OnboardingLayout>
  );
};
