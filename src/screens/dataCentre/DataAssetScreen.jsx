import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { ProjectLinkRow } from '../../components/ProjectLinkRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useMutation } from '../../components/useMutation';
import { selectDataAsset } from '../../store/dataCentre/selectors';
import { useDataAssetsStatus } from '../../store/dataCentre/subscriptions';
import { selectCanCoordinate } from '../../store/members/selectors';
import { AssetSummary } from './AssetSummary';
import { CustodyEventRow } from './CustodyEventRow';
import { CustodySection } from './CustodySection';

export const DataAssetScreen = ({ navigation, route: { params } }) => {
  const { projectId, assetId } = params;
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const status = useDataAssetsStatus();
  const canCoordinate = useSelector(selectCanCoordinate);
  const asset = useSelector(state => selectDataAsset(state, projectId, assetId));
  if (!asset) {
    return <UnavailableScreen status={status} />;
  }

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: `Delete ${asset.label}?`,
      message: 'The drive and its custody history will be removed from the register.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await applyMutation('deleteDataAsset', { projectId, assetId }))) {
      navigation.goBack();
    }
  };

  const actions = (
    <>
      <IconButton
        icon="edit"
        label="Edit drive"
        onPress={() => navigation.navigate('DataAssetForm', { projectId, assetId })}
      />
      {canCoordinate && !asset.custody && (
        <IconButton icon="delete-outline" label="Delete drive" onPress={handleDelete} />
      )}
    </>
  );
  const header = (
    <View className="gap-3">
      <AssetSummary asset={asset} />
      <CustodySection asset={asset} />
      <RowGroup>
        <ProjectLinkRow projectId={projectId} />
      </RowGroup>
      <SectionHeader title="Custody history" />
    </View>
  );

  return (
    <Screen actions={actions}>
      <List
        items={[...asset.custodyHistory].reverse()}
        keyExtractor={event => `${event.id}-${event.type}`}
        hasGaps={false}
        header={header}
        renderItem={({ item }) => <CustodyEventRow event={item} />}
        placeholder={<Text color="muted">Each check-out and check-in will be listed here.</Text>}
      />
    </Screen>
  );
};
