import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export const SignInScreen = () => {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const handleCodeSent = address => {
    setEmail(address);
    setIsCodeSent(true);
  };

  return isCodeSent ? (
    <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep email={email} onCodeSent={handleCodeSent} />
  );
};
