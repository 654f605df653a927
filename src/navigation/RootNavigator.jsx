import { useSelector } from 'react-redux';
import { JoinStudioScreen } from '../screens/signIn/JoinStudioScreen';
import { LaunchScreen } from '../screens/signIn/LaunchScreen';
import { NameScreen } from '../screens/signIn/NameScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { selectSessionPhase } from '../store/session/sessionSlice';
import { MainNavigator } from './MainNavigator';
import { useInviteLink } from './useInviteLink';

export const RootNavigator = () => {
  const phase = useSelector(selectSessionPhase);
  const inviteCode = useInviteLink(phase);
  switch (phase) {
    case 'signed_out':
      return <SignInScreen />;
    case 'needs_name':
      return <NameScreen />;
    case 'needs_organization':
      return <JoinStudioScreen key={inviteCode} inviteCode={inviteCode} />;
    case 'ready':
      return <MainNavigator />;
    default:
      return <LaunchScreen />;
  }
};
