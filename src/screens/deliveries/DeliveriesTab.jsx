import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Placeholder } from '../../components/Placeholder';
import { buildListItems, DEFAULT_VIEW, filterDeliveries } from '../../store/deliveries/facets';
import { selectNodeDeliveries } from '../../store/deliveries/selectors';
import { useDeliveriesStatus } from '../../store/deliveries/useDelivery';
import { selectCanManageProject } from '../../store/projects/nodeSelectors';
import { AddDeliveriesSheet } from './AddDeliveriesSheet';
import { DeliveryListItem } from './DeliveryListItem';
import { DeliverySummary } from './DeliverySummary';
import { DeliveryToolbar } from './DeliveryToolbar';
import { FilterSheet } from './FilterSheet';
import { NextVersionSheet } from './NextVersionSheet';
import { SelectionBar } from './SelectionBar';
import { useSelection } from './useSelection';

export const DeliveriesTab = ({ projectId, nodeId }) => {
  const status = useDeliveriesStatus(projectId);
  const deliveries = useSelector(state => selectNodeDeliveries(state, projectId, nodeId));
  const canManage = useSelector(state => selectCanManageProject(state, projectId));
  const selection = useSelection();
  const [view, setView] = useState(DEFAULT_VIEW);
  const [sheet, setSheet] = useState(null);
  const matches = useMemo(() => filterDeliveries(deliveries, view), [deliveries, view]);
  const items = useMemo(() => buildListItems(matches, view.groupFacet), [matches, view]);

  const hasDeliveries = deliveries.length > 0;
  const addAction = { label: 'Add deliveries', onPress: () => setSheet({ name: 'add' }) };
  const closeSheet = () => setSheet(null);

  const header = hasDeliveries && (
    <View className="pt-1">
      <DeliverySummary deliveries={deliveries} />
      <DeliveryToolbar
        view={view}
        onChange={setView}
        onOpenFilters={() => setSheet({ name: 'filters' })}
        onSelect={canManage && !selection.isActive && selection.startSelection}
      />
    </View>
  );

  const placeholder = hasDeliveries ? (
    <EmptyState
      icon="filter-list-off"
      title="No deliveries match"
      message={view.isOpenOnly ? 'Accepted deliveries are hidden.' : 'None fits all these filters.'}
      action={{ label: 'Show all', onPress: () => setView(DEFAULT_VIEW) }}
    />
  ) : (
    <Placeholder
      status={status}
      icon="outbox"
      title="No deliveries yet"
      message="Masters, mixes and versions that are due appear here, from pending to accepted."
      action={canManage && addAction}
    />
  );

  return (
    <View className="flex-1">
      <List
        items={items}
        hasGaps={false}
        header={header}
        placeholder={placeholder}
        getItemType={item => item.type}
        renderItem={({ item }) => (
          <DeliveryListItem
            item={item}
            nodeId={nodeId}
            selection={selection}
            canSelect={canManage}
            onStartVersion={delivery => setSheet({ name: 'version', delivery })}
          />
        )}
      />
      {canManage && selection.isActive && (
        <SelectionBar projectId={projectId} deliveries={matches} selection={selection} />
      )}
      {canManage && !selection.isActive && hasDeliveries && <AddButton {...addAction} />}
      {sheet?.name === 'add' && (
        <AddDeliveriesSheet projectId={projectId} nodeId={nodeId} onClose={closeSheet} />
      )}
      {sheet?.name === 'filters' && (
        <FilterSheet deliveries={deliveries} view={view} onChange={setView} onClose={closeSheet} />
      )}
      {sheet?.name === 'version' && (
        <NextVersionSheet delivery={sheet.delivery} onClose={closeSheet} />
      )}
    </View>
  );
};
