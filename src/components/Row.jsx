import { View } from 'react-native';
import { useIsLargeText } from '../theme/fontScale';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2.5';

/** A row of a `RowGroup` or a sheet. With `onPress` it ends in a chevron unless `trailing` is set. */
export const Row = ({
  title,
  subtitle,
  leading,
  trailing,
  titleColor = 'text',
  onPress,
  ...props
}) => {
  // With large text, a wide `trailing` moves below the title.
  const isLargeText = useIsLargeText();
  const rowClass = isLargeText ? `${ROW_CLASS} flex-wrap content-center justify-end` : ROW_CLASS;
  const content = (
    <>
      {leading}
      <View className={isLargeText ? 'min-w-[50%] flex-1' : 'flex-1'}>
        <Text variant="strong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" size={22} color="muted" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} className={rowClass} {...props}>
      {content}
    </Touchable>
  ) : (
    <View className={rowClass}>{content}</View>
  );
};
