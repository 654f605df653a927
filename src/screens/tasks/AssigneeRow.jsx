import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { useTeamOptions } from '../../components/form/options';
import { Row } from '../../components/Row';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useMutation } from '../../components/useMutation';
import { selectMemberName } from '../../store/members/selectors';

export const AssigneeRow = ({ task: { id: taskId, projectId, assigneeUid }, canReassign }) => {
  const applyMutation = useMutation();
  const name = useSelector(state => selectMemberName(state, assigneeUid));
  const teamOptions = useTeamOptions(projectId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasLeftTeam = name !== '' && !teamOptions.some(option => option.value === assigneeUid);

  const reassignTask = uid =>
    uid !== assigneeUid &&
    applyMutation('updateTask', { projectId, taskId, fields: { assigneeUid: uid } });

  return (
    <>
      <Row
        title={name}
        subtitle={hasLeftTeam ? 'No longer on the team' : 'Assignee'}
        leading={<Avatar uid={assigneeUid} size={36} />}
        trailing={
          canReassign && (
            <Button variant="link" label="Reassign" onPress={() => setIsSheetOpen(true)} />
          )
        }
      />
      {isSheetOpen && (
        <OptionSheet
          title="Reassign to"
          options={teamOptions}
          value={assigneeUid}
          onSelect={reassignTask}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};
