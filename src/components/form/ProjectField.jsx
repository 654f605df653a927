import { useSelector } from 'react-redux';
import { selectCanCoordinate } from '../../store/members/selectors';
import { useProjectOptions } from './options';
import { SelectField } from './SelectField';

/** The form's `projectId`, one of the active projects. Other props go to the `SelectField`. */
export const ProjectField = props => {
  const options = useProjectOptions();
  const emptyHint = useSelector(selectCanCoordinate)
    ? 'There is no active project yet. Create one on the Projects tab.'
    : 'You’re not on an active project yet. A coordinator can add you.';
  return (
    <SelectField
      name="projectId"
      label="Project"
      options={options}
      hint={options.length === 0 && emptyHint}
      {...props}
    />
  );
};
