import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';

const SUBMIT_BUTTON_CLEARANCE = 120;

/** One step of signing in: a title, the fields of `form`, its button, and other ways on in `footer`. */
export const OnboardingLayout = ({
  form,
  title,
  message,
  submitLabel,
  banner,
  footer,
  children,
}) => {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <FormProvider {...form}>
      <View className="flex-1" style={{ paddingTop: top }}>
        <KeyboardAwareScrollView
          bottomOffset={SUBMIT_BUTTON_CLEARANCE}
          keyboardShouldPersistTaps="handled"
        >
          <View className="gap-5 px-6 pt-8" style={{ paddingBottom: bottom + 24 }}>
            <View className="flex-row items-center gap-2.5">
              <Logo size={40} />
              <Text variant="title">Postreel</Text>
            </View>
            {banner}
            <View className="gap-2 pt-4">
              <Text variant="display" role="heading">
                {title}
              </Text>
              <Text color="muted">{message}</Text>
            </View>
            {children}
            <SubmitButton form={form} label={submitLabel} />
            <View className="gap-2">{footer}</View>
          </View>
        </KeyboardAwareScrollView>
      </View>
    </FormProvider>
  );
};
