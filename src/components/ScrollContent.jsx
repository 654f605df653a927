import { useContext } from 'react';
import { ScrollView } from 'react-native';
import { BottomInsetContext } from './Screen';

const ADD_BUTTON_CLEARANCE = 88;

/** The padding of scrolling content, whose end clears the home indicator and an `AddButton`. */
export function useContentPadding() {
  const paddingBottom = useContext(BottomInsetContext) + ADD_BUTTON_CLEARANCE;
  return { flexGrow: 1, paddingHorizontal: 16, paddingTop: 8, paddingBottom };
}

/** For content of bounded length. Use `List` for rows that grow with the data. */
export const ScrollContent = ({ gap = 12, ...props }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[useContentPadding(), { gap }]}
    {...props}
  />
);
