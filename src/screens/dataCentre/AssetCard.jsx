import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { isAssetOverdue } from '@postreel/functions/domain/dataCentre/custody';
import { formatDueDate, formatSize, joinParts } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { getProjectColor } from '../../components/ProjectCover';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { selectHolderName } from '../../store/dataCentre/selectors';
import { selectProject } from '../../store/projects/selectors';
import { getAssetState } from './assetState';

export const AssetCard = ({ asset }) => {
  const navigation = useNavigation();
  const { id, projectId, label, sizeGb, location, custody } = asset;
  const today = useSelector(selectToday);
  const project = useSelector(state => selectProject(state, projectId));
  const holderName = useSelector(state => custody && selectHolderName(state, custody));
  const locationColor = isAssetOverdue(asset, today) ? 'on-danger' : 'muted';
  return (
    <Card
      className="flex-row gap-3 px-3.5 py-3"
      onPress={() => navigation.navigate('DataAsset', { projectId, assetId: id })}
    >
      <View
        className="w-[3px] rounded-full"
        style={{ backgroundColor: getProjectColor(projectId) }}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" numberOfLines={1} className="min-w-[45%] flex-1">
            {label}
          </Text>
          <SyncMark documentId={id} />
          <Pill {...getAssetState(asset, today)} />
        </View>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {joinParts(formatSize(sizeGb), project?.name)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name={custody ? 'north-east' : 'place'} size={14} color={locationColor} />
          <Text variant="caption" color={locationColor} numberOfLines={1} className="flex-1">
            {custody ? joinParts(formatDueDate(custody.dueBackDate, today), holderName) : location}
          </Text>
        </View>
      </View>
    </Card>
  );
};
