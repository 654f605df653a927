import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { getBriefName } from '@postreel/functions/domain/news/items';
import { SHORTLIST_STATUS_LABELS } from '@postreel/functions/domain/news/labels';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Pill } from '../../components/Pill';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { useMutation } from '../../components/useMutation';
import { selectMemberName } from '../../store/members/selectors';
import { SHORTLIST_STATUS_TONES } from './appearance';

/** An entry's status, note and actions. Without `noteLineCount` the whole note shows. */
export const ShortlistEntryDetails = ({ entry, noteLineCount, onEdit }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const creatorName = useSelector(state => selectMemberName(state, entry.createdBy));
  const name = getBriefName(entry.brief);

  const startProject = () =>
    navigation.navigate('ProjectForm', { initialValues: { name: entry.brief.filmTitle ?? '' } });

  const confirmRemoval = async () => {
    const isConfirmed = await confirm({
      title: 'Remove from the shortlist?',
      message: 'Its note and status are deleted for every admin.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      applyMutation('deleteShortlistEntry', { newsId: entry.id });
    }
  };

  return (
    <View className="pt-3">
      <View className="flex-row items-center gap-2">
        <Pill
          label={SHORTLIST_STATUS_LABELS[entry.status]}
          tone={SHORTLIST_STATUS_TONES[entry.status]}
        />
        <Text variant="small" color="muted" numberOfLines={1} className="flex-1">
          {`Shortlisted by ${creatorName}`}
        </Text>
        <SyncMark documentId={entry.id} />
      </View>
      {Boolean(entry.note) && (
        <Text numberOfLines={noteLineCount} className="pt-2">
          {entry.note}
        </Text>
      )}
      <View className="-mr-2.5 flex-row items-center">
        <View className="flex-1 items-start">
          <Button
            variant="link"
            label="Start a project"
            accessibilityLabel={`Start a project from ${name}`}
            onPress={startProject}
          />
        </View>
        <IconButton
          icon="edit"
          color="muted"
          label={`Edit ${name}`}
          onPress={() => onEdit(entry)}
        />
        <IconButton
          icon="delete-outline"
          color="muted"
          label={`Remove ${name}`}
          onPress={confirmRemoval}
        />
      </View>
    </View>
  );
};
