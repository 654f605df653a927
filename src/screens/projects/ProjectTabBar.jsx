import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectUnreadMessageCount } from '../../store/chat/selectors';
import { useIsLargeText } from '../../theme/fontScale';

// Leaves the end of the previous tab in view, to show that the bar scrolls.
const SCROLL_MARGIN = 48;

/** Sizes each tab to its label, so that all five fit a narrow phone. With large text it scrolls. */
export const ProjectTabBar = ({ projectId, state, navigation }) => {
  const unreadCount = useSelector(storeState => selectUnreadMessageCount(storeState, projectId));
  const isLargeText = useIsLargeText();
  const scrollRef = useRef(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState({});
  const selectedOffset = offsetsByIndex[state.index];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current.scrollTo({
        x: Math.max(0, selectedOffset - SCROLL_MARGIN),
        animated: false,
      });
    }
  }, [selectedOffset]);

  const storeOffset = (index, { x }) => setOffsetsByIndex(offsets => ({ ...offsets, [index]: x }));

  return (
    <View className="border-b border-border">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" className="grow flex-row px-1.5">
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            const hasUnread = name === 'Chat' && !isSelected && unreadCount > 0;
            return (
              <Touchable
                key={key}
                role="tab"
                label={hasUnread ? `${name}, ${unreadCount} unread` : name}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                onLayout={
                  isLargeText ? event => storeOffset(index, event.nativeEvent.layout) : undefined
                }
                className={`min-w-11 grow items-center ${isLargeText ? 'px-2.5' : 'px-0.5'}`}
              >
                <View
                  className={`min-h-11 justify-center border-b-2 ${isSelected ? 'border-primary' : 'border-transparent'}`}
                >
                  <Text variant="label" color={isSelected ? 'primary' : 'muted'}>
                    {name}
                  </Text>
                  {hasUnread && (
                    <View className="absolute -right-1.5 top-2 h-2 w-2 rounded-full bg-primary" />
                  )}
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
};
