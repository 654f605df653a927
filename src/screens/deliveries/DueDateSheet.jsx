import { useSelector } from 'react-redux';
import { addDays } from '@postreel/functions/domain/dates';
import { deliveryFieldsSchema } from '@postreel/functions/domain/deliveries/schemas';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { useValidatedForm } from '../../components/form/useValidatedForm';
import { selectToday } from '../../store/clock/clockSlice';

const DEFAULT_DAY_COUNT = 3;
const dueDateSchema = deliveryFieldsSchema.pick({ dueDate: true });

/** Asks for a due date. `onSubmit` receives `{ dueDate }`. */
export const DueDateSheet = ({ title, hint, submitLabel, onSubmit, onClose }) => {
  const defaultValues = { dueDate: addDays(useSelector(selectToday), DEFAULT_DAY_COUNT) };
  const form = useValidatedForm({ schema: dueDateSchema, defaultValues, onSubmit });
  return (
    <FormSheet form={form} title={title} submitLabel={submitLabel} onClose={onClose}>
      <DateField name="dueDate" label="New due date" hint={hint} />
    </FormSheet>
  );
};
