import { useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { SharedTransition, useReducedMotion } from 'react-native-reanimated';
import { useColors } from '../theme/useColors';

const TRANSITION = SharedTransition.duration(300);

/** The screens that a card on Home opens. */
const CARD_ROUTE_NAMES = ['MyTasks', 'Conversations', 'Schedules', 'Attention', 'News'];

/** Hidden tabs stay mounted inside the same boundary, where their tags would match too. */
function useIsOnHiddenTab() {
  const { key } = useRoute();
  return useNavigationState(state => state.type === 'tab' && state.routes[state.index].key !== key);
}

/**
 * Morphs into the view with the same `tag` on the next screen. Reanimated animates a copy of this
 * view without its children, so `style` needs a `backgroundColor`.
 */
export const SharedView = ({ tag, ...props }) => {
  const isMotionReduced = useReducedMotion();
  const isOnHiddenTab = useIsOnHiddenTab();
  const activeTag = isMotionReduced || isOnHiddenTab ? undefined : tag;
  return (
    <Animated.View
      // Reanimated does not register a tag again on a view that has lost it.
      key={activeTag}
      sharedTransitionTag={activeTag}
      sharedTransitionStyle={TRANSITION}
      {...props}
    />
  );
};

/** Fills a card that opens `routeName`, and morphs into that screen's `HeaderSurface`. */
export const CardSurface = ({ routeName, color }) => (
  <SharedView
    tag={`card-${routeName}`}
    style={[StyleSheet.absoluteFill, styles.card, { backgroundColor: useColors()[color] }]}
  />
);

export const HeaderSurface = () => {
  const { name } = useRoute();
  const backgroundColor = useColors().background;
  return (
    CARD_ROUTE_NAMES.includes(name) && (
      <SharedView tag={`card-${name}`} style={[StyleSheet.absoluteFill, { backgroundColor }]} />
    )
  );
};

const styles = StyleSheet.create({ card: { borderRadius: 14 } });
