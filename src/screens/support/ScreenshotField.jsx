import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getMediaKeyPrefix } from '@postreel/functions/domain/media/keys';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { usePhotoPicker } from '../../components/media/usePhotoPicker';
import { useServices } from '../../services/ServicesContext';
import { selectMember } from '../../store/members/selectors';
import { ScreenshotThumbnail } from './ScreenshotThumbnail';

export const ScreenshotField = ({ name }) => {
  const { files } = useServices();
  const { field, fieldState, formState } = useController({ name });
  const keyPrefix = getMediaKeyPrefix(useSelector(selectMember), 'support');
  const { pickPhotos, sheet } = usePhotoPicker({ keyPrefix });

  const addScreenshot = async () => {
    const [key = null] = await pickPhotos(1);
    field.onChange(key);
  };

  const removeScreenshot = () => {
    // The default value belongs to a refused request, which the user may still retry.
    if (field.value !== formState.defaultValues[name]) {
      files.removeFile(field.value);
    }
    field.onChange(null);
  };

  return (
    <Field label="Screenshot" isOptional error={fieldState.error}>
      {field.value ? (
        <View className="flex-row items-center gap-4">
          <ScreenshotThumbnail mediaKey={field.value} />
          <Button
            variant="link"
            className="shrink"
            label="Remove screenshot"
            onPress={removeScreenshot}
          />
        </View>
      ) : (
        <Button
          variant="secondary"
          icon="add-photo-alternate"
          label="Add screenshot"
          onPress={addScreenshot}
        />
      )}
      {sheet}
    </Field>
  );
};
