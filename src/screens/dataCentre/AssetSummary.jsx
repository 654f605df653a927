import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatSize } from '@postreel/functions/domain/format';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { getProjectColor } from '../../components/ProjectCover';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { selectToday } from '../../store/clock/clockSlice';
import { getAssetState } from './assetState';

export const AssetSummary = ({ asset }) => {
  const today = useSelector(selectToday);
  return (
    <View className="flex-row gap-3.5 pb-1">
      <View
        className="h-[76px] w-16 items-center justify-center rounded-control"
        style={{ backgroundColor: getProjectColor(asset.projectId) }}
      >
        <Icon name="dns" size={32} color="white" />
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="title" role="heading" selectable className="shrink">
            {asset.label}
          </Text>
          <Pill {...getAssetState(asset, today)} />
          <SyncMark documentId={asset.id} />
        </View>
        <Text variant="caption" color="muted">
          {formatSize(asset.sizeGb)}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="place" size={14} color="muted" />
          <Text variant="caption" color="muted" className="flex-1">
            {asset.custody ? `Usually at ${asset.location}` : asset.location}
          </Text>
        </View>
      </View>
    </View>
  );
};
