import { useCallback, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SearchInput } from '../../components/SearchInput';
import { SearchResults } from './SearchResults';

export const SearchScreen = () => {
  const [text, setText] = useState('');
  // The typed character shows before its results are computed.
  const query = useDeferredValue(text.trim());
  const clearText = useCallback(() => setText(''), []);
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);

  const input = (
    <View className="pr-2.5">
      <SearchInput
        label="Search"
        placeholder="Projects, tasks, actions"
        value={text}
        onChangeText={setText}
        autoFocus
      />
    </View>
  );

  return (
    <Screen titleContent={input}>
      <ScrollContent gap={8}>
        <SearchResults query={query} onClear={clearText} />
        <View style={{ height: keyboardHeight }} />
      </ScrollContent>
    </Screen>
  );
};
