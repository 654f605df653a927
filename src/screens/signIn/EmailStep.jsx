import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { emailSchema } from '@postreel/functions/domain/schemas';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { Notice } from '../../components/Notice';
import { runCommand } from '../../store/session/callFunction';
import { selectSessionNotice } from '../../store/session/sessionSlice';
import { KindShowcase } from './KindShowcase';
import { OnboardingLayout } from './OnboardingLayout';

const schema = z.object({ email: emailSchema });

export const EmailStep = ({ email, onCodeSent }) => {
  const dispatch = useDispatch();
  const isRevoked = useSelector(selectSessionNotice) === 'revoked';
  const form = useValidatedForm({
    schema,
    defaultValues: { email },
    onSubmit: async values => {
      await dispatch(runCommand('requestSignInCode', values));
      onCodeSent(values.email);
    },
  });

  return (
    <OnboardingLayout
      form={form}
      banner={<KindShowcase />}
      title="From first cut to final delivery"
      message="Your studio’s projects, rooms, hours and client reports in one place, online or off."
      submitLabel="Continue with email"
    >
      {isRevoked && (
        <Notice
          tone="warning"
          message="This phone was signed out. Sign in again, and any unsent changes will be sent."
        />
      )}
      <TextField
        name="email"
        label="Email"
        hint="We’ll email you a 6-digit code. No password needed."
        placeholder="name@studio.in"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </OnboardingLayout>
  );
};
