import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

const ConfirmContext = createContext(null);

/**
 * Returns a function that asks `{ title, message, confirmLabel, cancelLabel?, isDestructive? }`
 * and resolves with whether the user confirmed.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

/** Hosts every sheet, inside the context of `useConfirm`, so that a sheet can ask a question too. */
export const SheetProvider = ({ children }) => {
  const [question, setQuestion] = useState(null);
  const askQuestion = useCallback(
    options => new Promise(resolve => setQuestion({ ...options, resolve })),
    [],
  );

  const answerQuestion = isConfirmed => {
    setQuestion(null);
    question.resolve(isConfirmed);
  };

  return (
    <ConfirmContext value={askQuestion}>
      <BottomSheetModalProvider>
        {children}
        {question && (
          <Sheet key={question.title} title={question.title} onClose={() => answerQuestion(false)}>
            <Text color="muted">{question.message}</Text>
            <View className="gap-2 pt-5">
              <Button
                label={question.confirmLabel}
                variant={question.isDestructive ? 'danger' : 'primary'}
                onPress={() => answerQuestion(true)}
              />
              <Button
                label={question.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => answerQuestion(false)}
              />
            </View>
          </Sheet>
        )}
      </BottomSheetModalProvider>
    </ConfirmContext>
  );
};
