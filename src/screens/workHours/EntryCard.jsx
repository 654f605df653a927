import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatMinutes } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { getProjectColor } from '../../components/ProjectCover';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectMemberName } from '../../store/members/selectors';
import { selectHoursProjectName } from '../../store/workHours/selectors';
import { useIsLargeText } from '../../theme/fontScale';

/** With `onRestart` the card has a button that starts a timer like this entry. */
export const EntryCard = ({ entry, onRestart }) => {
  const navigation = useNavigation();
  const { id, projectId, note, minutes, needsReview, correctedBy } = entry;
  const projectName = useSelector(state => selectHoursProjectName(state, projectId));
  const correctorName = useSelector(state => correctedBy && selectMemberName(state, correctedBy));
  const isLargeText = useIsLargeText();
  const duration = <Text variant="strong">{formatMinutes(minutes)}</Text>;
  return (
    <Card className={`flex-row items-center ${onRestart ? 'pr-1' : 'pr-3.5'}`}>
      <Touchable
        onPress={() => navigation.navigate('HoursForm', { projectId, entryId: id })}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-3.5"
      >
        <View
          className="w-[3px] self-stretch rounded-full"
          style={{ backgroundColor: getProjectColor(projectId) }}
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {projectName}
          </Text>
          {isLargeText && duration}
          {Boolean(note) && (
            <Text variant="caption" color="muted" numberOfLines={2}>
              {note}
            </Text>
          )}
          {Boolean(correctorName) && (
            <Text variant="small" color="on-info">{`Corrected by ${correctorName}`}</Text>
          )}
          {needsReview && (
            <Text variant="tag" color="on-warning">
              Check this time
            </Text>
          )}
        </View>
        <SyncMark documentId={id} />
        {!isLargeText && duration}
      </Touchable>
      {onRestart && (
        <IconButton
          icon="play-arrow"
          color="muted"
          label={`Start a timer for ${note || projectName}`}
          onPress={() => onRestart(entry)}
        />
      )}
    </Card>
  );
};
