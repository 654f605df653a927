import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectCanCoordinate } from '../../store/members/selectors';
import { Notice } from '../Notice';
import { useProjectOptions } from './options';
import { SelectField } from './SelectField';

/** The form's `projectId`, one of the active projects. Other props go to the `SelectField`. */
export const ProjectField = props => {
  const options = useProjectOptions();
  const emptyMessage = useSelector(selectCanCoordinate)
    ? 'There is no active project yet. Create one on the Projects tab.'
    : 'You’re not on an active project yet. A coordinator can add you.';
  return (
    <View className="gap-2">
      <SelectField name="projectId" label="Project" options={options} {...props} />
      {options.length === 0 && <Notice message={emptyMessage} />}
    </View>
  );
};
