import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormProvider, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../Screen';
import { useConfirm } from '../sheets/SheetProvider';
import { SubmitButton } from './SubmitButton';
import { DISCARD_QUESTION } from './useValidatedForm';

const FOOTER_CLEARANCE = 104;

/** A screen of fields with the submit button above the keyboard. `form` is from `useValidatedForm`. */
export const FormScreen = ({ form, title, submitLabel, actions, children }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { bottom } = useSafeAreaInsets();
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty, async ({ data }) => {
    if (form.isSavingRef.current || (await confirm(DISCARD_QUESTION))) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <FormProvider {...form}>
      <Screen title={title} backIcon="close" actions={actions}>
        <KeyboardAwareScrollView
          bottomOffset={FOOTER_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-5 px-4 pb-24 pt-2">{children}</View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            className="border-t border-border bg-surface px-4 pt-3"
            style={{ paddingBottom: bottom + 12 }}
          >
            <SubmitButton form={form} label={submitLabel} />
          </View>
        </KeyboardStickyView>
      </Screen>
    </FormProvider>
  );
};
