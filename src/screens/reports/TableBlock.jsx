import { Fragment } from 'react';
import { View } from 'react-native';
import { joinParts } from '@postreel/functions/domain/format';
import { Pill } from '../../components/Pill';
import { Divider } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { BlockCard } from './BlockCard';

// Without a header row, a date needs its column's label to make sense.
const LABELLED_COLUMNS = ['Due', 'Sent'];

/** A table row as a list row: the first cell is its title, and a pill or an amount ends it. */
const TableRow = ({ columns, cells }) => {
  const lastCell = cells[cells.length - 1];
  const hasTrailingCell = Boolean(lastCell.tone) || columns[cells.length - 1].align === 'right';
  const details = columns
    .map(({ label }, index) => ({ label, text: cells[index] }))
    .slice(1, hasTrailingCell ? -1 : undefined)
    .filter(({ text }) => text !== '');
  const isLabelled = ({ label }) => LABELLED_COLUMNS.includes(label);
  const detailLines = [
    joinParts(...details.filter(detail => !isLabelled(detail)).map(({ text }) => text)),
    joinParts(...details.filter(isLabelled).map(({ label, text }) => `${label} ${text}`)),
  ].filter(Boolean);
  return (
    <View className="flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <Text variant="strong">{cells[0]}</Text>
        {detailLines.length > 0 && (
          <Text variant="caption" color="muted">
            {detailLines.join('\n')}
          </Text>
        )}
      </View>
      {hasTrailingCell &&
        (lastCell.tone ? (
          <Pill label={lastCell.text} tone={lastCell.tone} />
        ) : (
          <Text variant="label">{lastCell}</Text>
        ))}
    </View>
  );
};

export const TableBlock = ({ title, columns, rows, emptyText, omittedRowCount }) => (
  <BlockCard title={title} omittedRowCount={omittedRowCount}>
    {rows.length === 0 && (
      <Text color="muted" className="py-2">
        {emptyText}
      </Text>
    )}
    {rows.map((cells, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        <TableRow columns={columns} cells={cells} />
      </Fragment>
    ))}
  </BlockCard>
);
