import { MAIN_BRANCH_TITLE } from '@postreel/functions/domain/projects/createNodes';
import { RadioRowsField } from '../../components/form/RadioRowsField';

/** Asks where the progress of `departments` goes, since it is kept in the nodes from now on. */
export const ProgressDestinationField = ({ type, isInBranch, departments }) => {
  const progressText = departments.map(({ name, percent }) => `${name} ${percent}%`).join(', ');
  const options = [
    !isInBranch && {
      value: 'main_branch',
      label: `Move it into a “${MAIN_BRANCH_TITLE}” branch`,
      description: `The new ${type} starts at 0%`,
    },
    {
      value: 'first_node',
      label: type === 'branch' ? 'Move it into this branch' : 'Move it into the first episode',
    },
    {
      value: 'discard',
      label: 'Start again from 0%',
      description: 'The progress so far is deleted',
    },
  ];
  return (
    <RadioRowsField
      name="progressDestination"
      label="Progress so far"
      hint={progressText}
      options={options.filter(Boolean)}
    />
  );
};
