import { useMemo } from 'react';
import { View } from 'react-native';
import { toggleItem } from '@postreel/functions/domain/arrays';
import { formatDeliveryCount } from '@postreel/functions/domain/deliveries/describeDelivery';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { Sheet } from '../../components/sheets/Sheet';
import { FACET_LABELS, filterDeliveries, listFacetGroups } from '../../store/deliveries/facets';

const MAX_CHIP_COUNT = 30;

const ChipGroup = ({ label, role = 'group', children }) => (
  <Field label={label}>
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  </Field>
);

/** Offers the facets in which `deliveries` differ. */
export const FilterSheet = ({ deliveries, view, onChange, onClose }) => {
  const facets = useMemo(
    () =>
      Object.entries(FACET_LABELS)
        .map(([facet, label]) => ({ facet, label, groups: listFacetGroups(deliveries, facet) }))
        .filter(({ facet, groups }) => facet === 'status' || groups.length > 1),
    [deliveries],
  );

  const toggleValue = (facet, value) => {
    const values = toggleItem(view.filters[facet] ?? [], value);
    onChange({ ...view, filters: { ...view.filters, [facet]: values } });
  };

  return (
    <Sheet title="Group and filter" onClose={onClose}>
      <View className="gap-3">
        <ChipGroup label="Group by" role="radiogroup">
          {[{ facet: null, label: 'Due date' }, ...facets].map(({ facet, label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={view.groupFacet === facet}
              onPress={() => onChange({ ...view, groupFacet: facet })}
            />
          ))}
        </ChipGroup>
        {facets.map(({ facet, label, groups }) => (
          <ChipGroup key={facet} label={label}>
            {groups.slice(0, MAX_CHIP_COUNT).map(group => (
              <Chip
                key={group.label}
                role="checkbox"
                label={group.label}
                isSelected={view.filters[facet]?.includes(group.value)}
                onPress={() => toggleValue(facet, group.value)}
              />
            ))}
          </ChipGroup>
        ))}
        <Button
          label={`Show ${formatDeliveryCount(filterDeliveries(deliveries, view).length)}`}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
};
