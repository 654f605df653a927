import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { View } from 'react-native';
import { sortBy } from '@postreel/functions/domain/arrays';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { showToast } from '../../components/toasts';
import { ColumnMapping } from './ColumnMapping';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportFooter } from './ImportFooter';
import { OUTCOME_STYLES, OutcomeCard } from './OutcomeCard';
import { OutcomeTotals } from './OutcomeTotals';

const TYPE_ORDER = Object.keys(OUTCOME_STYLES);

export const PreviewStep = ({ importer }) => {
  const navigation = useNavigation();
  const { preview, isBusy } = importer;
  const { request, layout, outcomes, counts } = preview;
  const items = useMemo(() => sortBy(outcomes, ({ type }) => TYPE_ORDER.indexOf(type)), [outcomes]);

  const changeOptions = options =>
    importer.runStep(() => importer.loadPreview({ ...request, options }));

  const importRows = async () => {
    await importer.applyPreview();
    showToast(`Imported: ${counts.new} new, ${counts.updated} updated`);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const header = (
    <View className="gap-3">
      <RowGroup>
        <Row
          leading={<IconTile icon="table-chart" tone="success" />}
          title={request.source.fileName ?? 'Pasted cells'}
          trailing={
            <Button
              variant="link"
              label="Change"
              isDisabled={isBusy}
              onPress={importer.clearPreview}
            />
          }
        />
      </RowGroup>
      {layout.ambiguousDate && (
        <DateOrderQuestion
          dateText={layout.ambiguousDate}
          value={request.options.dateOrder}
          isDisabled={isBusy}
          onChange={dateOrder => changeOptions({ ...request.options, dateOrder })}
        />
      )}
      {items.length > 0 && <OutcomeTotals preview={preview} />}
      <ColumnMapping preview={preview} isDisabled={isBusy} onChange={changeOptions} />
      {items.length > 0 && <SectionHeader title="Rows" />}
    </View>
  );

  return (
    <>
      <List
        items={items}
        header={header}
        keyExtractor={item => String(item.rowNumber)}
        renderItem={({ item }) => <OutcomeCard outcome={item} />}
      />
      <ImportFooter importer={importer} onImport={() => importer.runStep(importRows)} />
    </>
  );
};
