import { FormProvider, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Sheet } from '../sheets/Sheet';
import { useConfirm } from '../sheets/SheetProvider';
import { SubmitButton } from './SubmitButton';
import { DISCARD_QUESTION } from './useValidatedForm';

/** A form of one to three fields in a bottom sheet. `form` is from `useValidatedForm`. */
export const FormSheet = ({ form, title, submitLabel, onClose, children }) => {
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });

  const requestClose = async () => {
    if (!isDirty || (await confirm(DISCARD_QUESTION))) {
      onClose();
    }
  };

  return (
    <Sheet title={title} isLocked={isDirty} onClose={requestClose}>
      <FormProvider {...form}>
        <View className="gap-4">
          {children}
          <SubmitButton form={form} label={submitLabel} />
        </View>
      </FormProvider>
    </Sheet>
  );
};
