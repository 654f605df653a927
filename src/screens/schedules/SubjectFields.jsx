import { useNavigation } from '@react-navigation/native';
import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { NO_PROJECT } from '@postreel/functions/domain/permissions';
import { BOOKING_KIND_LABELS } from '@postreel/functions/domain/schedules/schemas';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FieldRow } from '../../components/form/FieldRow';
import { getLabelOptions, useMemberOptions } from '../../components/form/options';
import { ProjectField } from '../../components/form/ProjectField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { selectProject } from '../../store/projects/selectors';
import { selectResources } from '../../store/schedules/selectors';

const KIND_OPTIONS = getLabelOptions(BOOKING_KIND_LABELS);

const TITLE_EXAMPLES = {
  session: 'Reel 5 grade',
  leave: 'Annual leave',
  maintenance: 'Projector calibration',
};

/** What is booked and for what. A saved booking keeps its kind and its project. */
export const SubjectFields = ({ isNew }) => {
  const navigation = useNavigation();
  const { setValue } = useFormContext();
  const [kind, projectId, uid] = useWatch({ name: ['kind', 'projectId', 'uid'] });
  const isSession = kind === 'session';
  const teamUids = useSelector(state => selectProject(state, projectId)?.memberIds);
  const memberOptions = useMemberOptions();
  const personOptions = memberOptions.filter(
    ({ value }) =>
      !isSession || projectId === NO_PROJECT || value === uid || teamUids?.includes(value),
  );
  const roomOptions = useSelector(selectResources).map(({ id, name, description }) => ({
    value: id,
    label: name,
    description,
  }));

  return (
    <>
      {isNew && (
        <ChoiceField
          name="kind"
          label="Type"
          options={KIND_OPTIONS}
          onChange={nextKind => setValue('isAllDay', nextKind === 'leave')}
        />
      )}
      {isNew && isSession && <ProjectField />}
      {kind !== 'leave' && roomOptions.length === 0 && (
        <Notice
          icon="meeting-room"
          message="Your studio has no rooms yet."
          action={{
            label: 'Add rooms',
            onPress: () => navigation.navigate('Resources', { isCreating: true }),
          }}
        />
      )}
      <FieldRow>
        {kind !== 'leave' && (
          <SelectField
            name="resourceId"
            label="Room"
            options={roomOptions}
            isOptional={isSession && uid !== null}
          />
        )}
        <SelectField
          name="uid"
          label="Person"
          options={personOptions}
          isOptional={kind !== 'leave'}
        />
      </FieldRow>
      {personOptions.length < memberOptions.length && (
        <Button
          variant="link"
          label="Someone missing? Add them to the team"
          className="-my-4 self-start"
          onPress={() => navigation.navigate('ProjectTeam', { projectId })}
        />
      )}
      <TextField
        name="title"
        label="Title"
        placeholder={`e.g. ${TITLE_EXAMPLES[kind]}`}
        isOptional
      />
    </>
  );
};
