import { useState } from 'react';
import { ChipRow } from '../../components/ChipRow';
import { getLabelOptions } from '../../components/form/options';
import { TaskList } from './TaskList';

const FILTER_OPTIONS = getLabelOptions({ open: 'Open', overdue: 'Overdue', done: 'Done' });

export const FilteredTaskList = ({ initialFilter, ...listProps }) => {
  const [filter, setFilter] = useState(initialFilter === 'overdue' ? 'overdue' : 'open');
  return (
    <>
      <ChipRow label="Show" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <TaskList filter={filter} {...listProps} />
    </>
  );
};
