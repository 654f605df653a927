import { View } from 'react-native';
import { Text } from '../Text';

export function getInputClass(error) {
  return `min-h-12 rounded-control border bg-surface ${error ? 'border-on-danger' : 'border-border'}`;
}

/** A list field reports an error on itself or on one of its items. */
function getFieldMessage(error) {
  return Array.isArray(error)
    ? error.find(Boolean)?.message
    : (error?.message ?? error?.root?.message);
}

/** A label above an input, and its error or hint below. `error` is react-hook-form's field error. */
export const Field = ({ label, hint, error, isOptional = false, children }) => {
  const errorMessage = getFieldMessage(error);
  return (
    <View className="gap-1.5">
      <Text variant="label">
        {label}
        {isOptional && (
          <Text variant="caption" color="muted" className="font-normal">
            {'  Optional'}
          </Text>
        )}
      </Text>
      {children}
      {Boolean(errorMessage) && (
        <Text variant="caption" color="on-danger" role="alert">
          {errorMessage}
        </Text>
      )}
      {!errorMessage && Boolean(hint) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
};
