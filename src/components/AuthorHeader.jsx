import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectMemberName } from '../store/members/selectors';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { SyncMark } from './SyncMark';
import { Text } from './Text';

/** The top of a card that a member wrote. `record` has `id` and `authorUid`. */
export const AuthorHeader = ({ record, caption, menuLabel, onOpenMenu }) => {
  const authorName = useSelector(state => selectMemberName(state, record.authorUid));
  return (
    <View className="min-h-11 flex-row items-center gap-2.5">
      <Avatar uid={record.authorUid} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {authorName}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {caption}
        </Text>
      </View>
      <SyncMark documentId={record.id} />
      {onOpenMenu && (
        <View className="-ml-2.5 -mr-3">
          <IconButton icon="more-vert" color="muted" label={menuLabel} onPress={onOpenMenu} />
        </View>
      )}
    </View>
  );
};
