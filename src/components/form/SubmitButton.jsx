import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../Button';
import { Notice } from '../Notice';

const CONNECTION_ERROR_CODES = ['offline', 'unreachable'];

/** Shows the form's `root` error above the button, which reads Retry after a connection error. */
export const SubmitButton = ({ form, label }) => {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const shouldRetry = CONNECTION_ERROR_CODES.includes(errors.root?.type);
  return (
    <View className="gap-3">
      {errors.root && <Notice tone="danger" icon="error-outline" message={errors.root.message} />}
      <Button label={shouldRetry ? 'Retry' : label} isBusy={isSubmitting} onPress={form.submit} />
    </View>
  );
};
