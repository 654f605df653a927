import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';

/** `mode` is that of `newNodesFormSchema`. */
export const NodeFields = ({ mode }) => {
  if (mode === 'range') {
    return (
      <>
        <FieldRow>
          <NumberField name="number" label="From episode" selectTextOnFocus />
          <NumberField name="lastNumber" label="To episode" selectTextOnFocus />
        </FieldRow>
        <FieldRow>
          <DateField name="dueDate" label="First due" isOptional />
          <NumberField name="intervalDayCount" label="Days between" selectTextOnFocus />
        </FieldRow>
      </>
    );
  }
  const isEpisode = mode === 'episode';
  return (
    <>
      {isEpisode && <NumberField name="number" label="Episode number" selectTextOnFocus />}
      <TextField
        name="title"
        label="Title"
        isOptional={isEpisode}
        hint={isEpisode ? undefined : 'Such as Season 2, Reel 4, Tamil version or Trailer'}
        autoCapitalize="words"
      />
      <DateField name="dueDate" label="Due date" isOptional />
    </>
  );
};
