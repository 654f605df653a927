import { Fragment } from 'react';
import { View } from 'react-native';
import { joinParts } from '@postreel/functions/domain/format';
import { formatChange, getCellTone } from '@postreel/functions/domain/reports/blocks';
import { Pill } from '../../components/Pill';
import { Divider } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { BlockCard } from './BlockCard';

/** A phone is too narrow for up to 20 columns, so a row lists its unfinished departments as pills. */
const GridRow = ({ columns, row }) => {
  const openCells = columns
    .map((name, index) => ({ name, percent: row.percents[index] }))
    .filter(({ percent }) => percent !== null && percent < 100);
  return (
    <View className="gap-1.5 py-2.5">
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="flex-1">
          {row.label}
        </Text>
        {row.isOverdue && <Pill label="Overdue" tone="danger" />}
        {row.percent === 100 && <Pill label="Finished" tone="success" icon="check" />}
        <Text variant="label">{joinParts(`${row.percent}%`, formatChange(row.change))}</Text>
      </View>
      {row.percent > 0 && openCells.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {openCells.map(({ name, percent }) => (
            <Pill
              key={name}
              label={`${name} ${percent}`}
              tone={getCellTone(percent, row.isOverdue)}
            />
          ))}
        </View>
      )}
    </View>
  );
};

export const GridBlock = ({ title, columns, rows, omittedRowCount }) => (
  <BlockCard title={title} omittedRowCount={omittedRowCount}>
    {rows.map((row, index) => (
      <Fragment key={index}>
        {index > 0 && <Divider />}
        <GridRow columns={columns} row={row} />
      </Fragment>
    ))}
  </BlockCard>
);
