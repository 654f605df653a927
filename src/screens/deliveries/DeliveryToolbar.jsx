import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { listFilterLabels } from '../../store/deliveries/facets';

/** `onSelect` is falsy where the user may not select deliveries. */
export const DeliveryToolbar = ({ view, onChange, onOpenFilters, onSelect }) => {
  const filterLabels = listFilterLabels(view);
  return (
    <View className="gap-1 pb-2 pt-1">
      <View className="-mr-2 flex-row items-center">
        <View role="radiogroup" aria-label="Deliveries to show" className="flex-1 flex-row gap-2">
          <Chip
            label="All"
            isSelected={!view.isOpenOnly}
            onPress={() => onChange({ ...view, isOpenOnly: false })}
          />
          <Chip
            label="Open"
            isSelected={view.isOpenOnly}
            onPress={() => onChange({ ...view, isOpenOnly: true })}
          />
        </View>
        <IconButton
          icon="tune"
          label="Group and filter"
          badgeCount={filterLabels.length}
          onPress={onOpenFilters}
        />
        {onSelect && <IconButton icon="checklist" label="Select deliveries" onPress={onSelect} />}
      </View>
      {filterLabels.length > 0 && (
        <Notice
          icon="filter-list"
          message={filterLabels.join(', ')}
          action={{ label: 'Clear', onPress: () => onChange({ ...view, filters: {} }) }}
        />
      )}
    </View>
  );
};
