import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { listStorageTotalsBy, sumSizeGb } from '@postreel/functions/domain/dataCentre/totals';
import { formatCount, formatSize } from '@postreel/functions/domain/format';
import { DATA_ASSET_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BarRow } from '../../components/charts/BarRow';
import { StackedBar } from '../../components/charts/StackedBar';
import { getProjectColor } from '../../components/ProjectCover';
import { Divider } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { selectGroup } from '../../store/sync/selectors';
import { STATUS_TONES } from './assetState';

const FIRST_PROJECT_COUNT = 4;
const PROJECT_PAGE_SIZE = 20;

function buildStatusSegment({ id: status, sizeGb }) {
  return {
    label: DATA_ASSET_STATUS_LABELS[status],
    value: sizeGb,
    valueText: formatSize(sizeGb),
    tone: STATUS_TONES[status],
  };
}

/** The totals of `assets` by status and, if they span several, by project. */
export const StorageSummary = ({ assets, onSelectProject }) => {
  const projectsById = useSelector(state => selectGroup(state, 'projects'));
  const [visibleCount, setVisibleCount] = useState(FIRST_PROJECT_COUNT);
  const [statusTotals, projectTotals] = useMemo(
    () => ['status', 'projectId'].map(field => listStorageTotalsBy(assets, field)),
    [assets],
  );
  const totalSizeGb = sumSizeGb(statusTotals);
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="figure">{formatSize(totalSizeGb)}</Text>
        <Text variant="caption" color="muted">
          {formatCount(assets.length, 'drive')}
        </Text>
      </View>
      <StackedBar segments={statusTotals.map(buildStatusSegment)} />
      {projectTotals.length > 1 && (
        <View className="-mb-1">
          <Divider />
          {projectTotals.slice(0, visibleCount).map(({ id, sizeGb }) => (
            <BarRow
              key={id}
              label={projectsById[id]?.name}
              valueText={formatSize(sizeGb)}
              fraction={sizeGb / totalSizeGb}
              color={getProjectColor(id)}
              onPress={() => onSelectProject(id)}
            />
          ))}
          {projectTotals.length > visibleCount && (
            <Button
              variant="link"
              label="Show more projects"
              onPress={() => setVisibleCount(visibleCount + PROJECT_PAGE_SIZE)}
            />
          )}
        </View>
      )}
    </Card>
  );
};
