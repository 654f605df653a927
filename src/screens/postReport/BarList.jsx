import { useState } from 'react';
import { Button } from '../../components/Button';
import { BarRow } from '../../components/charts/BarRow';
import { BlockCard } from '../reports/BlockCard';

const INITIAL_ROW_COUNT = 8;
const ROW_COUNT_STEP = 50;

/** `rows` are `{ id?, label, percent, valueText }`. `onOpen` receives the tapped row's `id`. */
export const BarList = ({ title, rows, onOpen }) => {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (rows.length === 0) {
    return null;
  }
  return (
    <BlockCard title={title}>
      {rows.slice(0, rowCount).map(({ id, label, percent, valueText }, index) => (
        <BarRow
          key={index}
          label={label}
          valueText={valueText}
          fraction={percent / 100}
          onPress={() => onOpen(id)}
        />
      ))}
      {rows.length > rowCount && (
        <Button
          variant="link"
          label={`Show ${Math.min(rows.length - rowCount, ROW_COUNT_STEP)} more`}
          onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
        />
      )}
    </BlockCard>
  );
};
