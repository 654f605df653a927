import { useCallback, useEffect, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { authenticateOwner } from '../../store/session/appLock';
import { revokeOwnSession } from '../../store/session/thunks';

export const LockScreen = ({ onUnlocked }) => {
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);

  const requestUnlock = useCallback(async () => {
    if (await dispatch(authenticateOwner())) {
      onUnlocked();
    } else {
      setHasFailed(true);
    }
  }, [dispatch, onUnlocked]);

  useEffect(() => {
    Keyboard.dismiss();
    requestUnlock();
  }, [requestUnlock]);

  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-3 px-8 py-16">
      <Logo size={72} />
      <Text variant="title" role="heading" className="pt-3 text-center">
        Postreel is locked
      </Text>
      <Text color="muted" className="text-center">
        {hasFailed
          ? 'It didn’t unlock. Try again, or sign in by email if you removed your phone’s passcode. Unsent changes are kept.'
          : 'Unlock it with your passcode, fingerprint or face.'}
      </Text>
      <Button
        label="Unlock"
        icon="lock-open"
        className="mt-3 self-stretch"
        onPress={requestUnlock}
      />
      {hasFailed && (
        <Button
          variant="link"
          label="Sign in by email instead"
          onPress={() => dispatch(revokeOwnSession())}
        />
      )}
    </ScrollView>
  );
};
