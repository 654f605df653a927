import { useDispatch } from 'react-redux';
import { z } from 'zod';
import { signInCodeSchema } from '@postreel/functions/domain/members/schemas';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { showError, showToast } from '../../components/toasts';
import { runCommand } from '../../store/session/callFunction';
import { signInWithCode } from '../../store/session/thunks';
import { OnboardingLayout } from './OnboardingLayout';

const schema = z.object({ code: signInCodeSchema });

export const CodeStep = ({ email, onChangeEmail }) => {
  const dispatch = useDispatch();
  const form = useValidatedForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => dispatch(signInWithCode({ email, code })),
  });

  const resendCode = () =>
    dispatch(runCommand('requestSignInCode', { email })).then(
      () => showToast('We sent a new code.'),
      showError,
    );

  return (
    <OnboardingLayout
      form={form}
      title="Check your email"
      message={`We sent a 6-digit code to ${email}. It works for 10 minutes.`}
      submitLabel="Sign in"
      footer={
        <>
          <Button variant="link" label="Send a new code" onPress={resendCode} />
          <Button variant="link" label="Use another email" onPress={onChangeEmail} />
        </>
      }
    >
      <TextField
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="text-center font-semibold tracking-[8px]"
        onSubmitEditing={form.submit}
      />
    </OnboardingLayout>
  );
};
