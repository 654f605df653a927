import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { DATA_ASSET_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { AddButton } from '../../components/AddButton';
import { ChipRow } from '../../components/ChipRow';
import { getLabelOptions } from '../../components/form/options';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { ProjectFilterChip } from '../../components/ProjectFilterChip';
import { Screen } from '../../components/Screen';
import { SearchInput } from '../../components/SearchInput';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { selectDataAssets, selectFilteredAssets } from '../../store/dataCentre/selectors';
import { useDataAssetsStatus } from '../../store/dataCentre/subscriptions';
import { AssetCard } from './AssetCard';
import { StorageSummary } from './StorageSummary';

const VIEW_LABELS = {
  all: 'All',
  overdue: 'Overdue',
  checked_out: 'Checked out',
  ...DATA_ASSET_STATUS_LABELS,
};
const NO_FILTER = { projectId: null, view: 'all', query: '' };

export const DataCentreScreen = ({ navigation, route: { params } }) => {
  const status = useDataAssetsStatus();
  const [filter, setFilter] = useState({ ...NO_FILTER, projectId: params?.projectId ?? null });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const deferredFilter = useDeferredValue(filter);
  const assets = useSelector(state => selectFilteredAssets(state, deferredFilter));
  const hasAssets = useSelector(state => selectDataAssets(state).length > 0);
  const { projectId, view, query } = filter;

  const updateFilter = fields => setFilter({ ...filter, ...fields });
  const addAction = {
    label: 'Add drive',
    onPress: () => navigation.navigate('DataAssetForm', { projectId }),
  };
  const importAction = {
    label: 'Import drives',
    description: 'From a spreadsheet',
    icon: 'upload-file',
    onPress: () =>
      navigation.navigate('Import', { kind: 'drives', projectId: projectId ?? undefined }),
  };

  const filterText = joinParts(
    query && `“${query}”`,
    view !== 'all' && VIEW_LABELS[view],
    projectId && 'this project',
  );
  const emptyState = hasAssets
    ? {
        icon: 'search-off',
        title: 'No drives match',
        message: `Nothing found for ${filterText}.`,
        action: { label: 'Clear filters', onPress: () => setFilter(NO_FILTER) },
      }
    : {
        icon: 'dns',
        title: 'No drives yet',
        message: 'Register drives and tapes to know where each one is and who has it.',
        action: addAction,
      };
  const header = hasAssets && (
    <View className="-mt-2 gap-2 pb-3">
      <View className="flex-row">
        <ProjectFilterChip projectId={projectId} onChange={id => updateFilter({ projectId: id })} />
      </View>
      {assets.length > 0 && query === '' && (
        <StorageSummary assets={assets} onSelectProject={id => updateFilter({ projectId: id })} />
      )}
    </View>
  );

  return (
    <Screen
      title="Data Centre"
      actions={
        <IconButton icon="more-vert" label="More actions" onPress={() => setIsMenuOpen(true)} />
      }
    >
      {hasAssets && (
        <View className="gap-1">
          <View className="px-4">
            <SearchInput
              label="Search drives"
              value={query}
              onChangeText={text => updateFilter({ query: text })}
            />
          </View>
          <ChipRow
            label="Show"
            options={getLabelOptions(VIEW_LABELS)}
            value={view}
            onChange={value => updateFilter({ view: value })}
          />
        </View>
      )}
      <List
        items={assets}
        header={header}
        renderItem={({ item }) => <AssetCard asset={item} />}
        placeholder={<Placeholder status={status} {...emptyState} />}
      />
      {hasAssets && <AddButton {...addAction} />}
      {isMenuOpen && (
        <ActionSheet
          title="Data Centre"
          actions={[importAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
};
