import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { formatMinutes } from '@postreel/functions/domain/format';
import { parseDuration } from '@postreel/functions/domain/workHours/parseDuration';
import { DateField } from '../../components/form/DateField';
import { useMemberOptions } from '../../components/form/options';
import { ProjectField } from '../../components/form/ProjectField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { selectHoursProjectName } from '../../store/workHours/selectors';

function getTimeHint(text) {
  const minutes = parseDuration(text);
  const durationText = minutes > 0 && formatMinutes(minutes);
  return durationText && durationText !== text
    ? `That’s ${durationText}.`
    : 'Type 90, 1:30 or 1h 30m.';
}

export const HoursFields = ({ hasPersonField }) => {
  const memberOptions = useMemberOptions();
  const [projectId, minutesText] = useWatch({ name: ['projectId', 'minutes'] });
  // An entry's own project may be archived or hidden, and so missing from the options.
  const projectPlaceholder = useSelector(state =>
    projectId ? selectHoursProjectName(state, projectId) : undefined,
  );
  return (
    <>
      {hasPersonField && <SelectField name="uid" label="Person" options={memberOptions} />}
      <ProjectField placeholder={projectPlaceholder} />
      <TextField
        name="minutes"
        label="Time"
        hint={getTimeHint(minutesText)}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <DateField name="date" label="Date" />
      <TextField name="note" label="Note" isOptional />
    </>
  );
};
