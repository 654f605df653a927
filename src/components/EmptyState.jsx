import { View } from 'react-native';
import { TONE_FILL_CLASSES } from '../theme/tones';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `action` is the props of a Button, or falsy if the user may not take the next step. */
export const EmptyState = ({ icon, tone = 'info', title, message, action }) => (
  <View className="grow items-center justify-center gap-2 px-6 py-10">
    <View
      className={`mb-2 h-20 w-20 items-center justify-center rounded-full ${TONE_FILL_CLASSES[tone]}`}
    >
      <Icon name={icon} size={38} color={`on-${tone}`} />
    </View>
    <Text variant="title" role="heading" className="text-center">
      {title}
    </Text>
    <Text color="muted" className="max-w-[300px] text-center">
      {message}
    </Text>
    {action && <Button className="mt-3 min-w-32" {...action} />}
  </View>
);
