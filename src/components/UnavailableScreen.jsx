import { useNavigation } from '@react-navigation/native';
import { Placeholder } from './Placeholder';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** Replaces a screen whose record is deleted, hidden from the user, or (by `status`) not loaded yet. */
export const UnavailableScreen = ({ status = 'ready' }) => {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScrollContent>
        <Placeholder
          status={status}
          icon="lock-outline"
          title="Not available"
          message="This was deleted, or you don’t have access to it. Your admin can help."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollContent>
    </Screen>
  );
};
