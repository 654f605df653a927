import { ScrollView, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** Sizes each tab to its label, so that all five fit a narrow phone. With large text it scrolls. */
export const ProjectTabBar = ({ state, navigation }) => (
  <View className="border-b border-border">
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
      <View role="tablist" className="grow flex-row px-1.5">
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={key}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              className="min-w-11 grow items-center"
            >
              <View
                className={`min-h-11 justify-center border-b-2 ${isSelected ? 'border-primary' : 'border-transparent'}`}
              >
                <Text variant="label" color={isSelected ? 'primary' : 'muted'}>
                  {name}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  </View>
);
