import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';

const TAB_ICONS = {
  Home: 'home',
  Projects: 'movie',
  Tasks: 'task-alt',
  Studio: 'apps',
  Profile: 'person',
};

export const TabBar = ({ state, navigation, insets }) => (
  <View
    role="tablist"
    className="flex-row border-t border-border bg-surface"
    style={{ paddingBottom: insets.bottom }}
  >
    {state.routes.map(({ key, name }, index) => {
      const color = index === state.index ? 'primary' : 'muted';
      return (
        <Touchable
          key={key}
          role="tab"
          label={name}
          aria-selected={index === state.index}
          onPress={() => navigation.navigate(name)}
          className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5"
        >
          <Icon name={TAB_ICONS[name]} color={color} />
          <Text
            variant={index === state.index ? 'tag' : 'small'}
            color={color}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
          >
            {name}
          </Text>
        </Touchable>
      );
    })}
  </View>
);
