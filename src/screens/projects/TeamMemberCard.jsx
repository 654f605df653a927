import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { ROLE_LABELS } from '@postreel/functions/domain/labels';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { useMutation } from '../../components/useMutation';
import { selectRecordsByLeadUid } from '../../store/projects/progressSelectors';

export const TeamMemberCard = ({ projectId, member: { uid, displayName, role }, canRemove }) => {
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const ledRecords = useSelector(state => selectRecordsByLeadUid(state, projectId).get(uid));
  const ledNames = [...new Set(ledRecords?.map(record => record.department))].join(', ');

  const removeMember = async () => {
    const leadText = ledNames ? `They stop leading ${ledNames}. ` : '';
    const isConfirmed = await confirm({
      title: `Remove ${displayName} from the team?`,
      message: `${leadText}Their tasks stay assigned, and they can open the project until an admin changes their access.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await applyMutation('removeTeamMember', { projectId, uid });
    }
  };

  return (
    <Card className="pl-3.5 pr-1.5">
      <Row
        title={displayName}
        subtitle={joinParts(ROLE_LABELS[role], ledNames && `Leads ${ledNames}`)}
        leading={<Avatar uid={uid} size={40} />}
        trailing={
          canRemove && (
            <IconButton
              icon="person-remove"
              color="muted"
              label={`Remove ${displayName}`}
              onPress={removeMember}
            />
          )
        }
      />
    </Card>
  );
};
