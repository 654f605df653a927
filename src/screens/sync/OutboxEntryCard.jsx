import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatDate, joinParts } from '@postreel/functions/domain/format';
import { getMutation } from '@postreel/functions/domain/runMutation';
import { dateSchema } from '@postreel/functions/domain/schemas';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { Text } from '../../components/Text';
import { showError } from '../../components/toasts';
import { discardMessage } from '../../store/chat/thunks';
import { selectToday } from '../../store/clock/clockSlice';
import { selectSummaryText } from '../../store/members/selectors';
import { selectProject } from '../../store/projects/selectors';
import { isRepeatedCreate } from '../../store/sync/outbox/previewMutation';
import { discardEntry, retryEntry } from '../../store/sync/thunks';
import { formatInstant } from '../../utils/formatInstant';

const TIMEOUT_MESSAGE = 'This couldn’t be sent. Check your connection and try again.';
const DISCARD_QUESTION = {
  title: 'Discard this change?',
  message: 'What you entered will be removed from this phone.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

const EnteredValue = ({ label, value }) => (
  <View>
    <Text variant="small" color="muted">
      {label}
    </Text>
    <Text selectable>{dateSchema.safeParse(value).success ? formatDate(value) : value}</Text>
  </View>
);

export const OutboxEntryCard = ({ entry }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const today = useSelector(selectToday);
  const project = useSelector(state => selectProject(state, entry.payload.projectId));
  const summary = useSelector(state => selectSummaryText(state, entry.summary));
  const { title, fields, editRouteName } = getMutation(entry.name).describe(entry.payload, entry);
  // A form would queue nothing for a record that exists, and then discard the entry.
  const isCreated = useSelector(state => isRepeatedCreate(state, entry.changes));
  const isUnsaved = entry.status !== 'pending';

  const handleDiscard = async () => {
    if (await confirm(DISCARD_QUESTION)) {
      dispatch(entry.status === 'failed' ? discardMessage(entry) : discardEntry(entry.id)).catch(
        showError,
      );
    }
  };

  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row flex-wrap items-start gap-x-3">
        <View className="min-w-[60%] flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="muted">
            {joinParts(project?.name, formatInstant(entry.occurredAt, today))}
          </Text>
        </View>
        <Pill label={isUnsaved ? 'Not saved' : 'Waiting'} tone={isUnsaved ? 'danger' : 'warning'} />
      </View>
      {summary && <Text variant="caption">{`You ${summary}.`}</Text>}
      {Object.entries(fields)
        .filter(([, value]) => value || value === 0)
        .map(([label, value]) => (
          <EnteredValue key={label} label={label} value={value} />
        ))}
      {isUnsaved && (
        <>
          <Notice
            tone="danger"
            icon="error-outline"
            message={entry.refusal?.message ?? TIMEOUT_MESSAGE}
          />
          <View className="-mb-2 flex-row flex-wrap gap-x-5">
            <Button
              variant="link"
              label="Retry"
              onPress={() => dispatch(retryEntry(entry.id)).catch(showError)}
            />
            {editRouteName && !isCreated && (
              <Button
                variant="link"
                label="Edit"
                onPress={() => navigation.navigate(editRouteName, { refusedEntryId: entry.id })}
              />
            )}
            <Button variant="link" label="Discard" onPress={handleDiscard} />
          </View>
        </>
      )}
    </Card>
  );
};
