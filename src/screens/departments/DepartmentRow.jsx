import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toasts';
import { Touchable } from '../../components/Touchable';
import { useMutation } from '../../components/useMutation';
import { selectMemberName } from '../../store/members/selectors';
import { PercentSlider } from './PercentSlider';

/** `onEditPercent` and `onOpenMenu` are falsy if the user may not do that. */
export const DepartmentRow = ({ department, onEditPercent, onOpenMenu }) => {
  const { name, percent, leadUid, record } = department;
  const applyMutation = useMutation();
  const leadName = useSelector(state => selectMemberName(state, leadUid));
  const [draggedPercent, setDraggedPercent] = useState(null);
  const shownPercent = draggedPercent ?? percent;

  const setPercent = value =>
    applyMutation('setDepartmentPercent', {
      projectId: record.projectId,
      progressId: record.id,
      percent: value,
    });

  const handleSlidingComplete = async value => {
    if (value !== percent && (await setPercent(value))) {
      showToast(`${name} is at ${value}%`, { label: 'Undo', onPress: () => setPercent(percent) });
    }
    setDraggedPercent(null);
  };

  return (
    <View className={onEditPercent ? 'pt-2' : 'gap-1 pb-3.5 pt-2'}>
      <View className="min-h-11 flex-row items-center gap-3">
        <Avatar uid={leadUid} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {leadName || 'No lead'}
          </Text>
        </View>
        {record && <SyncMark documentId={record.id} />}
        {onEditPercent ? (
          <Touchable
            label={`Set ${name} percent, now ${percent}%`}
            onPress={onEditPercent}
            className="min-h-11 justify-center"
          >
            <View className="min-w-14 items-center rounded-lg bg-info px-2 py-1.5">
              <Text variant="label" color="on-info">{`${shownPercent}%`}</Text>
            </View>
          </Touchable>
        ) : (
          <Text variant="label">{`${percent}%`}</Text>
        )}
        {onOpenMenu && (
          <View className="-mx-3">
            <IconButton
              icon="more-vert"
              color="muted"
              label={`${name} options`}
              onPress={onOpenMenu}
            />
          </View>
        )}
      </View>
      {onEditPercent ? (
        <PercentSlider
          label={`${name} progress`}
          percent={shownPercent}
          onChange={setDraggedPercent}
          onComplete={handleSlidingComplete}
        />
      ) : (
        <View className="pl-11">
          <ProgressBar percent={percent} label={`${name} progress`} />
        </View>
      )}
    </View>
  );
};
