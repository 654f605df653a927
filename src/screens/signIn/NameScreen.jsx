import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { displayNameSchema } from '@postreel/functions/domain/members/schemas';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { runIdentityCommand, signOut } from '../../store/session/thunks';
import { OnboardingLayout } from './OnboardingLayout';

const schema = z.object({ displayName: displayNameSchema });

export const NameScreen = () => {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema,
    defaultValues: { displayName: '' },
    onSubmit: values => dispatch(runIdentityCommand('setDisplayName', values)),
  });

  return (
    <OnboardingLayout
      form={form}
      title="What’s your name?"
      message="Your team sees it on tasks, messages and bookings."
      submitLabel="Continue"
      footer={<Button variant="link" label="Sign out" onPress={() => dispatch(signOut())} />}
    >
      <TextField
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </OnboardingLayout>
  );
};
