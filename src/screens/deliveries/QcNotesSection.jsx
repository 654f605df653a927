import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { TASK_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectTasksByNoteId } from '../../store/deliveries/selectors';
import { selectMemberName } from '../../store/members/selectors';
import { selectCanManageProject } from '../../store/projects/nodeSelectors';
import { QcNoteText } from './RejectionBox';

const NoteWithTask = ({ note, task }) => {
  const navigation = useNavigation();
  const assigneeName = useSelector(state => selectMemberName(state, task.assigneeUid));
  return (
    <Touchable
      onPress={() => navigation.navigate('Task', { projectId: task.projectId, taskId: task.id })}
      className="flex-row items-center gap-2 py-3"
    >
      <View className="flex-1 gap-0.5">
        <QcNoteText note={note} variant="body" />
        <Text variant="caption" color={task.status === 'done' ? 'on-success' : 'muted'}>
          {joinParts(`Task for ${assigneeName}`, TASK_STATUS_LABELS[task.status])}
        </Text>
      </View>
      <Icon name="chevron-right" size={22} color="muted" />
    </Touchable>
  );
};

export const QcNotesSection = ({ delivery: { id, projectId, status, version, qcNotes } }) => {
  const navigation = useNavigation();
  const canManage = useSelector(state => selectCanManageProject(state, projectId));
  const tasksByNoteId = useSelector(state => selectTasksByNoteId(state, projectId, id));
  const canMakeTasks = canManage && qcNotes.some(note => !tasksByNoteId.has(note.id));
  const openNoteTasks = () => navigation.navigate('NoteTasks', { projectId, deliveryId: id });

  return (
    <View>
      <SectionHeader
        title={status === 'rejected' ? 'QC notes' : `QC notes on v${version - 1}`}
        action={canMakeTasks && { label: 'Make tasks', onPress: openNoteTasks }}
      />
      <RowGroup>
        {qcNotes.map(note =>
          tasksByNoteId.has(note.id) ? (
            <NoteWithTask key={note.id} note={note} task={tasksByNoteId.get(note.id)} />
          ) : (
            <QcNoteText key={note.id} note={note} variant="body" selectable className="py-3" />
          ),
        )}
      </RowGroup>
    </View>
  );
};
