import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { selectUnreadMessageCount } from '../../../store/chat/selectors';

export const JumpButton = ({ projectId, onPress }) => {
  const unreadCount = useSelector(state => selectUnreadMessageCount(state, projectId));
  return (
    <View className="absolute bottom-3 right-3 rounded-full border border-border bg-surface shadow-lg">
      <IconButton
        icon="keyboard-double-arrow-down"
        label="Jump to latest"
        badgeCount={unreadCount}
        onPress={onPress}
      />
    </View>
  );
};
