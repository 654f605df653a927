import { useContext } from 'react';
import { View } from 'react-native';
import { formatCount } from '@postreel/functions/domain/format';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { BottomInsetContext } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../store/errors';

function getHint({ layout, request, counts }) {
  if (layout.missingLabels.length > 0) {
    return `Choose the column for: ${layout.missingLabels.join(', ')}.`;
  }
  if (layout.ambiguousDate && !request.options.dateOrder) {
    return 'Say how the dates are written.';
  }
  if (counts.faulty > 0) {
    return `Leaves out ${formatCount(counts.faulty, 'faulty row')}. Importing again later adds no duplicates.`;
  }
  if (counts.new + counts.updated > 0) {
    return null;
  }
  return counts.unchanged > 0
    ? 'Postreel already has all of this.'
    : 'There are no rows below the column names.';
}

export const ImportFooter = ({ importer: { preview, error, isBusy }, onImport }) => {
  const bottomInset = useContext(BottomInsetContext);
  const rowCount = preview.counts.new + preview.counts.updated;
  const hint = getHint(preview);
  return (
    <View
      className="gap-2 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom: bottomInset + 12 }}
    >
      {error && <Notice tone="danger" icon="error-outline" message={getErrorMessage(error)} />}
      {hint && (
        <Text variant="caption" color="muted" role="status" className="text-center">
          {hint}
        </Text>
      )}
      <Button
        label={rowCount > 0 ? `Import ${formatCount(rowCount, 'row')}` : 'Import'}
        isBusy={isBusy}
        isDisabled={rowCount === 0}
        onPress={onImport}
      />
    </View>
  );
};
