import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useColors } from '../../../theme/useColors';

/** Ends a list that has more messages. `page` is `{ status, loadPage }`; `noun` names those messages. */
export const PageLoader = ({ page, noun }) => {
  const colors = useColors();
  const label = page.status === 'failed' ? `Couldn’t load ${noun}. Retry` : `Load ${noun}`;
  return (
    <View className="min-h-11 items-center justify-center px-4">
      {page.status === 'loading' ? (
        <ActivityIndicator color={colors.muted} aria-label={`Loading ${noun}`} />
      ) : (
        <Button variant="link" label={label} onPress={page.loadPage} />
      )}
    </View>
  );
};
