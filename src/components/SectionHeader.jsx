import { View } from 'react-native';
import { useIsLargeText } from '../theme/fontScale';
import { Button } from './Button';
import { Text } from './Text';

/** `action` is `{ label, accessibilityLabel?, onPress }`. */
export const SectionHeader = ({ title, action }) => (
  <View
    className={`min-h-11 flex-row items-center justify-between gap-x-3 ${useIsLargeText() ? 'flex-wrap' : ''}`}
  >
    <Text variant="heading" role="heading" className="shrink">
      {title}
    </Text>
    {action && <Button variant="link" className="-mx-2.5 px-2.5" {...action} />}
  </View>
);
