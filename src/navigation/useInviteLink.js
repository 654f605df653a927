import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

function parseInviteCode(url) {
  return url?.match(/\/invite\/(\w{8})\b/)?.[1];
}

/** The code of the last `postreel://invite/<code>` link, kept through sign-in until it is used. */
export function useInviteLink(phase) {
  const [inviteCode, setInviteCode] = useState('');

  useEffect(() => {
    const storeCode = url => setInviteCode(previousCode => parseInviteCode(url) ?? previousCode);
    Linking.getInitialURL().then(storeCode);
    const subscription = Linking.addEventListener('url', event => storeCode(event.url));
    return () => subscription.remove();
  }, []);

  if (phase === 'ready' && inviteCode) {
    setInviteCode('');
  }
  return inviteCode;
}
