import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount } from '@postreel/functions/domain/format';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { selectUnreadConversationCount } from '../store/chat/selectors';
import { selectMyDueTaskCount } from '../store/tasks/selectors';

const TAB_ICONS = {
  Home: 'home',
  Projects: 'movie',
  Tasks: 'task-alt',
  Studio: 'apps',
  Profile: 'person',
};

const TAB_BADGES = {
  Home: { selectCount: selectUnreadConversationCount, noun: 'unread chat' },
  Tasks: { selectCount: selectMyDueTaskCount, noun: 'due task' },
};

const Tab = ({ name, isSelected, onPress }) => {
  const badge = TAB_BADGES[name];
  const badgeCount = useSelector(state => badge?.selectCount(state) ?? 0);
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? `${name}, ${formatCount(badgeCount, badge.noun)}` : name}
      aria-selected={isSelected}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5"
    >
      <Icon name={TAB_ICONS[name]} color={color} />
      <Text
        variant={isSelected ? 'tag' : 'small'}
        color={color}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {name}
      </Text>
      {badgeCount > 0 && (
        <View className="absolute left-1/2 top-1 ml-1.5">
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
};

export const TabBar = ({ state, navigation, insets }) => (
  <View
    role="tablist"
    className="flex-row border-t border-border bg-surface"
    style={{ paddingBottom: insets.bottom }}
  >
    {state.routes.map(({ key, name }, index) => (
      <Tab
        key={key}
        name={name}
        isSelected={index === state.index}
        onPress={() => navigation.navigate(name)}
      />
    ))}
  </View>
);
