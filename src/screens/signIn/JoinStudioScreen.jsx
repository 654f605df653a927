import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import { inviteCodeSchema } from '@postreel/functions/domain/members/schemas';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { Notice } from '../../components/Notice';
import { selectSessionNotice } from '../../store/session/sessionSlice';
import { runIdentityCommand, signOut } from '../../store/session/thunks';
import { useAccountActions } from '../profile/useAccountActions';
import { CreateStudioStep } from './CreateStudioStep';
import { OnboardingLayout } from './OnboardingLayout';

const schema = z.object({ code: inviteCodeSchema });

export const JoinStudioScreen = ({ inviteCode }) => {
  const dispatch = useDispatch();
  const hasLeft = useSelector(selectSessionNotice) === 'left_organization';
  const { requestDeletion } = useAccountActions();
  const [isCreating, setIsCreating] = useState(false);
  const form = useValidatedForm({
    schema,
    defaultValues: { code: inviteCode },
    onSubmit: values => dispatch(runIdentityCommand('redeemInvite', values)),
  });

  if (isCreating) {
    return <CreateStudioStep onBack={() => setIsCreating(false)} />;
  }
  return (
    <OnboardingLayout
      form={form}
      banner={
        hasLeft && (
          <Notice
            tone="warning"
            message="You are no longer a member of your studio, so its projects were removed from this phone."
          />
        )
      }
      title="Ask your admin for an invite"
      message="Enter the code they share to join your studio. Setting Postreel up for your team? Create a studio instead."
      submitLabel="Join studio"
      footer={
        <>
          <Button variant="secondary" label="Create a studio" onPress={() => setIsCreating(true)} />
          <Button variant="link" label="Sign out" onPress={() => dispatch(signOut())} />
          <Button variant="link" label="Delete my account" onPress={requestDeletion} />
        </>
      }
    >
      <TextField
        name="code"
        label="Invite code"
        placeholder="8 letters and digits"
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </OnboardingLayout>
  );
};
